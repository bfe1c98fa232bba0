import * as z from 'zod/mini';

export const AVATAR_IDS = [
  'panda',
  'rabbit-face',
  'tiger-face',
  'cat-face',
  'dog-face',
  'fox',
  'monkey-face',
  'frog',
  'pig-face',
  'koala',
  'penguin',
  'lion',
];
export const MIN_AGE = 3;
export const MAX_AGE = 8;
export const MAX_CHILDREN = 6;
export const MAX_GUARDIANS = 2;
export const MAX_NICKNAME_LENGTH = 12;

// Hermes has no Intl.Segmenter, so the pieces that join an emoji or a letter are dropped before counting.
const JOINED_PIECES = /\u200d\p{Extended_Pictographic}|[\p{M}\p{Cf}]|[\u{1f3fb}-\u{1f3ff}]/gu;
const FLAGS = /[\u{1f1e6}-\u{1f1ff}]{2}/gu;
const visibleLength = (text) => [...text.replace(JOINED_PIECES, '').replace(FLAGS, 'F').trim()].length;

const typed = (code, clean) => z.pipe(z.string(code), z.transform(clean));
const plain = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/。/g, '.')
    .replace(/[.,;!、]$/, '');

export const emailRule = z.pipe(
  typed('email', (text) => plain(text).toLowerCase()),
  z.email('email').check(z.maxLength(254, 'email')),
);

const passwordRule = z.string('passwordShort').check(z.minLength(8, 'passwordShort'), z.maxLength(128, 'passwordLong'));

export const nicknameRule = z.pipe(
  typed('nicknameEmpty', (text) =>
    text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  ),
  z.string().check(
    z.refine((text) => visibleLength(text) > 0, 'nicknameEmpty'),
    z.refine((text) => text.length <= 200 && visibleLength(text) <= MAX_NICKNAME_LENGTH, 'nicknameLong'),
  ),
);

const NUMERALS = '〇一二三四五六七八九';
const inDigits = (text) =>
  text.replace(/零/g, '〇').replace(/[〇一二三四五六七八九]/g, (numeral) => NUMERALS.indexOf(numeral));

/** A whole birthday gives its year. */
const birthYearRule = z.pipe(
  z.pipe(
    z.union([z.string(), z.number()], 'birthYear'),
    z.transform((year) => Number(/^(\d{4})(?:$|年|[-/.]\d\d?\b)/.exec(inDigits(plain(String(year))))?.[1])),
  ),
  z.number('birthYear'),
);

const avatarRule = z.enum(AVATAR_IDS, 'avatar');
export const speechRule = z.enum(['device', 'any'], 'speech');
export const consentRule = z.literal(true, 'consent');

export const signInForm = z.object({
  email: emailRule,
  password: z.string('passwordEmpty').check(z.minLength(1, 'passwordEmpty')),
});
export const signUpForm = z.object({
  email: emailRule,
  password: passwordRule,
  consent: consentRule,
  speech: speechRule,
});

/** The age is checked only when the year changes, so a child who turns nine stays editable. */
export function childForm({ thisYear, savedBirthYear }) {
  const fitsCourse = (year) => year === savedBirthYear || (thisYear - year >= MIN_AGE && thisYear - year <= MAX_AGE);
  return z.object({
    nickname: nicknameRule,
    birthYear: z.pipe(birthYearRule, z.number().check(z.refine(fitsCourse, 'age'))),
    avatarId: avatarRule,
  });
}
