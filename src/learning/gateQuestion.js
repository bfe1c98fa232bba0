export const CAPITAL_NUMERALS = '零壹贰叁肆伍陆柒捌玖';

/** An eight-year-old can do the sum, but cannot read bankers' numerals. */
export function gateQuestion(random) {
  const [a, b, c] = [3, 3, 2].map((least) => least + Math.floor(random() * (10 - least)));
  return { text: `${CAPITAL_NUMERALS[a]} × ${CAPITAL_NUMERALS[b]} + ${CAPITAL_NUMERALS[c]}`, answer: a * b + c };
}

export function typedNumber(text) {
  const digits = text.normalize('NFKC').replace(/\s/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
