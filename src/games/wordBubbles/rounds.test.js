import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { wordBubbles } from './rounds.js';

let bump;
beforeAll(async () => {
  const [fire, ...others] = await course.loadCards(['火', '水', '禾', '耳']);
  const words = [{ ...fire.words.find(({ text }) => text === '火山'), slips: '' }];
  const pack = { lesson: { id: 'test' }, cards: [{ ...fire, words }, ...others] };
  const segment = { id: 'test', kind: wordBubbles.id, characterIds: ['火'] };
  const [round] = dealRounds(wordBubbles, pack, { age: 8, segment });
  const idOf = (glyph) => `bubble-${round.bubbles.findIndex((bubble) => bubble.glyph === glyph)}`;
  bump = (one, other) => wordBubbles.moves(round, []).find(({ from, to }) => from === idOf(one) && to === idOf(other));
});

test('either bubble may push the other', () => {
  expect([bump('火', '山').result, bump('山', '火').result]).toEqual(['right', 'right']);
});

test('another real word is no miss', () => {
  expect([bump('山', '水').result, bump('水', '山').result]).toEqual(['explore', 'explore']);
});

test('a miss is held against the character that was not found', () => {
  expect(bump('耳', '山')).toMatchObject({ result: 'wrong', about: ['火'], picked: '耳' });
});
