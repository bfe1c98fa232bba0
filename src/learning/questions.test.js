import { attemptAt, helpAfter, listenQuestion, meaningQuestion } from './questions.js';
import { course } from './testing/course.js';
import { poolFor } from './testing/pools.js';

const glyphsOf = ({ gaps: [{ options }] }) => options.map(({ glyph }) => glyph);

test('a wrong pick is recorded with what was picked', async () => {
  const cards = await course.loadCards(['目', '日']);
  const question = listenQuestion(cards[0], poolFor(cards, 1));
  const attempt = { characterId: '目', skill: 'recognise' };
  expect(attemptAt(question, 0, cards[0])).toEqual({ ...attempt, correct: true, score: 100 });
  expect(attemptAt(question, 0, cards[1])).toEqual({ ...attempt, correct: false, score: 0, picked: '日' });
});

test('a character once mistaken for the answer comes back, unless it sounds the same', async () => {
  const [card] = await course.loadCards(['他']);
  const askedBeside = (rival) => glyphsOf(listenQuestion(card, poolFor([card], 1), course.getCharacter(rival)));
  expect(askedBeside('猫')).toContain('猫');
  expect(askedBeside('她')).not.toContain('她');
});

test('a function word is never asked by picture', async () => {
  const [card] = await course.loadCards(['的']);
  expect(meaningQuestion(card, poolFor([card], 1))).toBeNull();
});

test('a miss gets encouragement, a hint and then the answer, sooner with three options', () => {
  expect([0, 1, 2, 3].map((misses) => helpAfter(misses, 4))).toEqual([null, 'encourage', 'hint', 'answer']);
  expect(helpAfter(2, 3)).toBe('answer');
});
