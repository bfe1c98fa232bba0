// A time is milliseconds since 1970, a day is 'YYYY-MM-DD', and a zone is minutes east of UTC.
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const CHINA_ZONE = 480;

export const dayOf = (time, zone) => new Date(time + zone * MINUTE_MS).toISOString().slice(0, 10);
export const addDays = (day, count) => dayOf(Date.parse(day) + count * DAY_MS, 0);
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const yearOf = (day) => Number(day.slice(0, 4));

/** These two order days, times and scores alike, and pass over a missing value. */
export const least = (a, b) => ((a ?? b) <= (b ?? a) ? (a ?? b) : b) ?? null;
export const greatest = (a, b) => ((a ?? b) >= (b ?? a) ? (a ?? b) : b) ?? null;

/** A day ends at the midnight fixed when it began, so changing the time zone cannot end it early. */
export function advanceDay(current, time, zone) {
  if (current && time < current.endsAt) return current;
  const day = greatest(dayOf(time, zone), current && addDays(current.day, 1));
  return { day, beganAt: time, endsAt: Date.parse(day) + DAY_MS - zone * MINUTE_MS };
}
