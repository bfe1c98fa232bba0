import { splitSyllable } from '../../utils/pinyin.js';
import { shuffle } from '../../utils/random.js';
import { TONES } from '../rules/sounding.js';

const familiesOf = (...lists) => lists.map((list) => list.split(' '));

// Children mix up the members of a family. The sixteen `whole` syllables (整体认读音节) are never spelt out at school.
const FAMILIES = {
  initial: familiesOf(
    'b p d q',
    'd t b',
    'm n f',
    'n l r',
    'f h t',
    'g k h',
    'j q x',
    'z zh c',
    'c ch s',
    's sh x',
    'zh ch sh r',
    'y w r',
  ),
  final: familiesOf(
    'a o e',
    'i u ü',
    'ai ei ui',
    'ao ou iu',
    'ie ue ei',
    'üe ie ü',
    'er e en',
    'an ang en',
    'en eng ong',
    'in ing un',
    'ia ua iao',
    'ian iang uan',
    'uan uang uai',
    'uo ou ua',
    'ong iong ing',
    'ui iu un',
  ),
  whole: familiesOf('zhi chi shi ri', 'zi zhi ci', 'ci chi si', 'si shi zi', 'yi wu yu', 'ye yue yuan', 'yin yun ying'),
};

/** School reads ian or uo as a 介母 and a final (三拼音节), and never calls the pair a 韵母. */
export const hasMedial = ({ part, answer }) => part === 'final' && /^[iu][ao]/.test(answer);

function choose(part, answer, { count, random, isFair }) {
  const relatives = FAMILIES[part].filter((family) => family.includes(answer)).flat();
  const loads = new Set([answer, ...shuffle(relatives, random), ...shuffle(FAMILIES[part].flat(), random)]);
  return { part, answer, loads: shuffle([...loads].filter(isFair).slice(0, count), random) };
}

/** The wagons that spell a syllable, in order: each with its `answer` and the `loads` to choose it from. */
export function wagonsFor(pinyin, count, random) {
  const { initial, final, tone } = splitSyllable(pinyin);
  const whole = initial + final;
  const parts = Object.entries(FAMILIES.whole.flat().includes(whole) ? { whole } : { initial, final }).filter(
    ([, text]) => text,
  );
  // After j, q and x a written u is the final ü, so a child who chose ü would not be wrong.
  const isFair = (load) => !(/^[jqx]u/.test(whole) && load.includes('ü'));
  return [
    ...parts.map(([part, answer]) => choose(part, answer, { count, random, isFair })),
    { part: 'tone', answer: tone, loads: TONES },
  ];
}
