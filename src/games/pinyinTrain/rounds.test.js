import { course } from '../../learning/testing/course.js';
import { createRandom } from '../../utils/random.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { pinyinTrain } from './rounds.js';
import { hasMedial, wagonsFor } from './wagons.js';

test.each([
  ['shuǐ', ['sh', 'ui', 3]],
  ['nǚ', ['n', 'ü', 3]],
  ['ěr', ['er', 3]],
  ['yuè', ['yue', 4]],
])('%s is spelt as at school', (pinyin, answers) => {
  const wagons = wagonsFor(pinyin, 4, createRandom(1));
  expect(wagons.map(({ answer }) => answer)).toEqual(answers);
  for (const { answer, loads } of wagons) expect([new Set(loads).size, loads.includes(answer)]).toEqual([4, true]);
});

test('a 三拼音节 is told from a compound final and from a whole syllable', () => {
  const inThree = (pinyin) => wagonsFor(pinyin, 4, createRandom(1)).some(hasMedial);
  expect(['tiān', 'huǒ', 'xióng', 'xiě', 'shuǐ', 'liù', 'yuǎn'].filter(inThree)).toEqual(['tiān', 'huǒ', 'xióng']);
});

test('where ü is written u, the two are not set against each other', () => {
  for (let seed = 0; seed < 20; seed += 1) {
    const finals = ['qù', 'xué'].flatMap((pinyin) => wagonsFor(pinyin, 4, createRandom(seed))[1].loads);
    expect(finals.join()).not.toContain('ü');
  }
});

test('a right initial does not hide a wrong tone', async () => {
  const [round] = dealRounds(pinyinTrain, await course.loadLessonPack('1a-01'));
  const missTheTone = (moves, best) =>
    moves.find((move) => move.question === 'tone' && move.result === 'wrong') ?? best;
  expect(playRounds(pinyinTrain, [round], missTheTone).tries).toEqual([
    { characterId: round.target.glyph, correct: false },
  ]);
});
