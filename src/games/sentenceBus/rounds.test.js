import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { sentenceBus } from './rounds.js';

const WORDS = { 今天: 'jīn tiān', 我: 'wǒ', 看: 'kàn', 了: 'le', 书: 'shū', '。': '' };
const ORDER = ['今天', '我', '看', '了', '看', '书', '。'];
const sentence = {
  text: ORDER.join(''),
  pinyin: 'jīn tiān wǒ kàn le kàn shū',
  tokens: ORDER.map((text) => ({ text, pinyin: WORDS[text] })),
  orders: [['我', '今天', '看', '了', '看', '书', '。']],
};

async function lastRound(age) {
  const pack = { lesson: { id: 'test' }, cards: await course.loadCards(['天', '我']), sentence };
  return dealRounds(sentenceBus, pack, { age }).at(-1);
}

test('another natural order is accepted and read back, whichever twin takes a seat', async () => {
  const round = await lastRound(8);
  const made = [];
  for (const [seat, text] of sentence.orders[0].slice(0, -1).entries()) {
    made.push(sentenceBus.moves(round, made).findLast((move) => move.seat === seat && move.say.text === text));
  }
  expect(made.map(({ result }) => result)).toEqual(Array(6).fill('right'));
  expect(sentenceBus.recap(round, made)).toEqual({ text: '我今天看了看书。', pinyin: 'wǒ jīn tiān kàn le kàn shū' });
});

test("a four-year-old seats four words, and must read the lesson's own", async () => {
  const waiting = (await lastRound(4)).riders.filter(({ seat }) => seat === undefined);
  expect(waiting).toHaveLength(4);
  expect(new Set(waiting.filter(({ speaks }) => !speaks).map(({ text }) => text))).toEqual(new Set(['今天', '我']));
});
