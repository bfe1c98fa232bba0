import { HAN_RANGE } from '../../src/utils/han.js';

const HAN_RUN = new RegExp(`[${HAN_RANGE}]+`, 'g');

// Pinyin is paired with characters by counting, so the build must count as the app does.
export { HAN_RANGE, hanOf } from '../../src/utils/han.js';
export const hanRunsOf = (text) => text.match(HAN_RUN) ?? [];
export const syllablesOf = (pinyin) => pinyin.match(/\S+/g) ?? [];
