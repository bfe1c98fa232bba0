import { soundAlike } from '../../learning/distractors.js';
import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds, playRounds } from '../testing/players.js';
import { hangApples } from './layout.js';
import { typoHunt } from './rounds.js';

test('every slip is a look-alike that sounds different and makes no word of the course', async () => {
  const packs = await loadPacks();
  const words = new Set(packs.flatMap(({ cards }) => cards.flatMap((card) => card.words.map(({ text }) => text))));
  for (const pack of packs.filter((each) => typoHunt.practises(each).length > 0)) {
    for (const round of dealRounds(typoHunt, pack, { age: 8 })) {
      const { slip, mend } = round;
      const { apples, boughs } = hangApples(round, { width: 360, hem: 226 });
      const spoiled = apples.filter(({ place }) => place === slip.place).map(({ glyph }) => glyph);
      const { alike } = pack.cards.find(({ glyph }) => glyph === mend.target.glyph);
      expect(alike.map(({ glyph }) => glyph)).toContain(spoiled[slip.index]);
      expect(soundAlike(slip, mend.target) || words.has(spoiled.join(''))).toBe(false);
      expect(boughs.length).toBeLessThanOrEqual(3);
    }
  }
});

test('a good catch and a wrong mending is a wrong attempt, with what was picked', async () => {
  const [round] = dealRounds(typoHunt, await course.loadLessonPack('2a-07'));
  const rival = round.mend.options.find(({ glyph }) => glyph !== round.mend.target.glyph).glyph;
  const { tries } = playRounds(
    typoHunt,
    [round],
    (moves, best) => moves.find(({ picked }) => picked === rival) ?? best,
  );
  expect(tries).toEqual([{ characterId: round.mend.target.glyph, correct: false, picked: rival }]);
});
