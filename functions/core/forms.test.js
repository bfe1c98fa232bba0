import { childForm, emailRule, nicknameRule, signUpForm } from './forms.js';

function outcome(rule, typed) {
  const { data, error } = rule.safeParse(typed);
  return error ? error.issues.map(({ message }) => message).join() : data;
}

test.each([
  [' Mum@Example.COM ', 'mum@example.com'],
  ['ｍｕｍ１２ ＠ qq。com', 'mum12@qq.com'],
  ['\u200bmum@qq.com。', 'mum@qq.com'],
  ['mum@qq', 'email'],
  [`${'a'.repeat(300)}@qq.com`, 'email'],
])('address %#', (typed, expected) => expect(outcome(emailRule, typed)).toBe(expected));

test.each([
  ['　朵朵 🐼 ', '朵朵 🐼'],
  ['👨‍👩‍👧'.repeat(12), '👨‍👩‍👧'.repeat(12)],
  ['🇨🇳👍🏽'.repeat(6), '🇨🇳👍🏽'.repeat(6)],
  [']]><b>', ']]><b>'],
  ['朵\n\u0000朵', '朵 朵'],
  [' \u200b ', 'nicknameEmpty'],
  ['朵'.repeat(13), 'nicknameLong'],
])('nickname %j', (typed, expected) => expect(outcome(nicknameRule, typed)).toBe(expected));

test.each([
  ['２０２１', 2021],
  [' 2021 年', 2021],
  ['2021。', 2021],
  ['二零二一年', 2021],
  ['2021年3月', 2021],
  ['2021-03-05', 2021],
  ['2021-2022', 'birthYear'],
  ['20211', 'birthYear'],
  [2024, 2024],
  [2019, 2019],
  [2017, 2017],
  [2018, 'age'],
  [2025, 'age'],
  ['21', 'birthYear'],
  ['', 'birthYear'],
])('birth year %j in 2027, for a child saved with 2017', (typed, expected) => {
  expect(outcome(childForm({ thisYear: 2027, savedBirthYear: 2017 }).shape.birthYear, typed)).toBe(expected);
});

test('signing up needs a long enough password, consent and the speech choice', () => {
  expect(outcome(signUpForm, { email: 'mum@qq.com', password: '1234567', consent: false })).toBe(
    'passwordShort,consent,speech',
  );
});
