import Nzh from 'nzh/cn';

export const NUMBER = '(?:\\d+(?:\\.\\d+)?|[零一二两三四五六七八九十百]+)';

/** 45, 四十五 or 一百二. NaN for what is no single number, such as 二三十. */
export function numberOf(text) {
  if (/^\d/.test(text)) return Number(text);
  const standard = text.replaceAll('两', '二').replace(/百(.)$/, '百$1十');
  const number = Number(Nzh.decodeS(standard));
  return Nzh.encodeS(number) === standard ? number : NaN;
}

const HOURS = `(?:(?<hours>${NUMBER})(?:个(?<andHalf>半)?)?|(?<half>半)个?)(?:小时|钟头|h)(?<thenHalf>半)?`;
const MINUTES = `(?<quarters>${NUMBER})刻钟?|(?<minutes>${NUMBER})(?:分钟?|mins?|m)?`;
const DURATION = new RegExp(`^(?=.)(?:${HOURS}零?)?(?:${MINUTES})?$`);

/** 30, 30分钟, 半小时, 一个半小时, 1小时20分 or 一刻钟. NaN for anything else. */
export function minutesOf(text) {
  const { groups } = DURATION.exec(text) ?? {};
  if (!groups) return NaN;
  const { hours = '0', quarters = '0', minutes = '0', half, andHalf, thenHalf } = groups;
  return 60 * numberOf(hours) + (half || andHalf || thenHalf ? 30 : 0) + 15 * numberOf(quarters) + numberOf(minutes);
}
