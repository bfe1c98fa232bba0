import { lastSeenText, limitText, lines, LOCK_TEXT, nameOf, paceText } from './wording.js';

const STEP_NAMES = { recognise: '认', read: '读', write: '写', practise: '练', test: '测' };

const percent = ({ accuracy }) => (accuracy === null ? '未评' : `${accuracy}%`);
const headline = (child, { days, learned, mastered }) =>
  `${nameOf(child)}今天用了 ${days.at(-1).minutes} 分钟，共学了 ${learned} 个字，已掌握 ${mastered} 个。`;

export const briefReport = (child, report, now) => lines(headline(child, report), lastSeenText(child, now));

export function fullReport(child, report, lock, now) {
  const { week, recentReviews, steps, hard } = report;
  return lines(
    headline(child, report),
    `近 7 天：学了 ${week.daysUsed} 天，共 ${week.minutes} 分钟，新学 ${week.learned} 个字`,
    recentReviews.asked > 0 && `近两周复习：${recentReviews.asked} 题，答对 ${percent(recentReviews)}`,
    `正确率：${Object.entries(STEP_NAMES)
      .map(([step, name]) => `${name} ${percent(steps[step])}`)
      .join('，')}`,
    hard.length > 0 && `今晚可以练：${hard.map(({ characterId }) => characterId).join(' ')}`,
    `设置：${limitText(child.controls)}，${paceText(child.controls)}`,
    LOCK_TEXT[lock],
    lastSeenText(child, now),
  );
}
