export const hanOf = (text) => text.match(/\p{Script=Han}/gu) ?? [];
export const hanRunsOf = (text) => text.match(/\p{Script=Han}+/gu) ?? [];
export const syllablesOf = (pinyin) => pinyin.match(/\S+/g) ?? [];
