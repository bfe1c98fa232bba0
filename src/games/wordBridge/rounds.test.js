import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { laySpans } from './layout.js';
import { isHeardIn, wordBridge } from './rounds.js';

test('a homophone counts as heard, and so does a word across two others', () => {
  const heard = { text: '他们上山了。', pinyin: 'tā men shàng shān le' };
  expect(isHeardIn({ text: '她们', pinyin: 'tā men' }, heard)).toBe(true);
  expect(isHeardIn({ text: '门上', pinyin: 'mén shàng' }, heard)).toBe(true);
  expect(isHeardIn({ text: '下山', pinyin: 'xià shān' }, heard)).toBe(false);
});

test('every bridge has three spans at most, and of three or more planks just one is heard', async () => {
  const rounds = (await loadPacks()).flatMap((pack) => [3, 8].flatMap((age) => dealRounds(wordBridge, pack, { age })));
  const isFair = ({ tokens, sentence }, { place, planks }) =>
    planks.length >= 3 && planks.filter((plank) => isHeardIn(plank, sentence ?? tokens[place])).length === 1;
  expect(rounds.filter((round) => !round.gaps.every((gap) => isFair(round, gap)))).toEqual([]);
  expect(rounds.filter((round) => laySpans(round, { width: 360, river: 280 }).length > 3)).toEqual([]);
});

test('a three-year-old hears the missing word after the sentence, and an eight-year-old must work it out', async () => {
  const pack = await course.loadLessonPack('1a-04');
  const [young, old] = [3, 8].map((age) => dealRounds(wordBridge, pack, { age }).at(-1));
  expect(wordBridge.prompt(young, []).cue).toEqual([young.sentence, young.tokens[young.gaps[0].place]]);
  expect(wordBridge.prompt(old, []).cue.text).toBe(pack.sentence.text);
});

test.each(['animals-5', '1a-35', '2a-15'])('in %s no plank is given away by its length', async (lessonId) => {
  const pack = await course.loadLessonPack(lessonId);
  const rounds = [1, 2, 3, 4].flatMap((seed) => dealRounds(wordBridge, pack, { age: 8, seed }));
  const alone = rounds.flatMap(({ tokens, gaps }) =>
    gaps.filter(
      ({ place, planks }) => planks.filter(({ text }) => text.length === tokens[place].text.length).length < 2,
    ),
  );
  expect(alone).toEqual([]);
});
