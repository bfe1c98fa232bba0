import { daysBetween, yearOf } from '../../../functions/core/days';
import { i18n } from '../../locales';
import { localDay } from '../../stores/clock';

const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

export function dayName(day, today) {
  const [year, month, date] = day.split('-').map(Number);
  const form = NEAR_DAYS[daysBetween(today, day)] ?? (year === yearOf(today) ? 'thisYear' : 'otherYear');
  return i18n.t(`parent:day.${form}`, { year, month, date });
}

export const timeName = (time, today) =>
  `${dayName(localDay(time), today)} ${new Date(time).toTimeString().slice(0, 5)}`;
