// The characters of the commands whose traditional forms differ, each before its simplified form.
const FORMS =
  '報报時时鐘钟個个頭头兩两節节課课鎖锁關关閉闭強强會会員员幫帮單单說说麼么綁绑碼码請请煩烦讓让給给現现馬马謝谢' +
  '設设調调為为爲为學学習习詢询標标準准適适況况狀状態态進进樣样刪删註注銷销購购買买開开續续費费該该應应暫暂別别' +
  '結结繼继復复長长間间點点兒儿歲岁齡龄暱昵稱称嗎吗於于過过內内號号';
const SIMPLIFIED = Object.fromEntries(FORMS.match(/../g).map((pair) => [...pair]));

/** One character for one, so a place in the result is the same place in what was typed. */
export const simplified = (text) => text.replace(/./g, (character) => SIMPLIFIED[character] ?? character);

/** Drops width, case, spaces and punctuation, except between digits: 1:20 must not become 120. */
export const tidy = (text) =>
  simplified(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, (gap, at, whole) =>
      /^\d\d$/.test(whole[at - 1] + whole[at + gap.length]) ? gap : '',
    );

/** WeChat sends its own faces as text: [微笑] or /:strong. */
export const withoutFaces = (text) => text.replace(/(?<=.)(?:\[\p{L}+\]|\/:[!-~]+)/gu, '');

const sameName = (a, b) => (tidy(a) || a.trim()) === (tidy(b) || b.trim());
export const called = (name, children) => children.filter((child) => child && sameName(child.nickname, name));
