/** The characters that take a syllable of pinyin, for the brackets of a regular expression. 〇 and 々 lie outside. */
export const HAN_RANGE = '\u3400-\u9fff';

const HAN = new RegExp(`[${HAN_RANGE}]`, 'g');

export const hanOf = (text) => text.match(HAN) ?? [];
