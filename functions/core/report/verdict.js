const REVIEWS_NEEDED = 10;
export const FIRM_ACCURACY = 80;
const SHAKY_ACCURACY = 60;

/** Whether it is working, judged by recent reviews: only they ask a character days after it was taught. */
export function verdictOf({ learned, steps, week, recentReviews }) {
  if (learned === 0 && Object.values(steps).every(({ asked }) => asked === 0)) return 'notStarted';
  if (week.daysUsed === 0) return 'paused';
  if (recentReviews.asked < REVIEWS_NEEDED) return 'tooEarly';
  if (recentReviews.accuracy >= FIRM_ACCURACY) return 'firm';
  return recentReviews.accuracy >= SHAKY_ACCURACY ? 'shaky' : 'struggling';
}
