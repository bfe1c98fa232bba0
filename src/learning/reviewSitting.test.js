import { planSitting } from './reviewSitting.js';
import { course } from './testing/course.js';
import { poolFor } from './testing/pools.js';

async function plan(glyphs, { band = 'middle', lastMiss = null, box = 1 }) {
  const cards = await course.loadCards([...glyphs]);
  const due = cards.map(() => ({ lastMiss, box }));
  return planSitting({ due, cards, band, pool: poolFor(cards, 1), findCharacter: course.getCharacter });
}

test.each([
  ['young', 'guided'],
  ['middle', 'outline'],
  ['older', 'memory'],
])('a writing miss is written again: for the %s band, %s', async (band, guide) => {
  expect(await plan('山', { band, lastMiss: { step: 'write' } })).toMatchObject([{ kind: 'write', guide }]);
});

test('a character outside the 写字表 is never asked from memory', async () => {
  const { glyph } = course.characters.find(({ write }) => !write);
  expect(await plan(glyph, { band: 'older', lastMiss: { step: 'write' } })).toMatchObject([{ guide: 'outline' }]);
  expect(await plan(glyph, { band: 'older', box: 3 })).toMatchObject([{ kind: 'choose' }]);
});

test('a reading miss is read again, with a question by ear in reserve', async () => {
  const lastMiss = { step: 'read', skill: 'pronounce' };
  expect(await plan('山', { lastMiss })).toMatchObject([{ kind: 'read', question: { kind: 'match' } }]);
});

test('a miss in a word is asked in a word, beside what was picked', async () => {
  const [{ question }] = await plan('目', { lastMiss: { step: 'test', skill: 'use', picked: '猫' } });
  expect(question.kind).toBe('word');
  expect(question.gaps[0].options.map(({ glyph }) => glyph)).toContain('猫');
});

test('a character never missed is asked a different way in each box', async () => {
  const tasks = await Promise.all([3, 4, 5].map((box) => plan('山', { box })));
  expect(tasks.flat().map(({ question }) => question.kind)).toEqual(['match', 'meaning', 'word']);
});

test('only the oldest have dictation, three characters a sitting', async () => {
  const dictated = async (band) => (await plan('一二三上下', { band, box: 3 })).filter(({ kind }) => kind === 'write');
  expect(await dictated('older')).toHaveLength(3);
  expect(await dictated('middle')).toHaveLength(0);
});
