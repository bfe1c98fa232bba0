import { course, loadPacks } from '../../learning/testing/course.js';
import { dealRounds, missingSecond, playRounds } from '../testing/players.js';
import { workshop } from './rounds.js';

async function orderFor(glyph) {
  const pack = await course.loadLessonPack(course.getCharacter(glyph).lessonId);
  return dealRounds(workshop, pack, { age: 8, segment: { id: glyph, kind: 'workshop', characterIds: [glyph] } })[0];
}

const resultsOf = (round, part) =>
  workshop
    .moves(round, [])
    .filter(({ from }) => from === `crate-${round.crates.findIndex(({ glyph }) => glyph === part)}`)
    .map(({ result }) => result);

test('twin parts fit any of their slots, and a true part in the wrong slot is no mistake', async () => {
  expect(resultsOf(await orderFor('众'), '人')).toEqual(['right', 'right', 'right']);
  expect(resultsOf(await orderFor('明'), '月')).toEqual(['explore', 'right']);
});

test('the frame is divided as the character is built', async () => {
  const [[left, right], [top, bottom], whole] = await Promise.all(
    [...'明花国'].map(async (glyph) => (await orderFor(glyph)).slots),
  );
  expect([left.x < right.x, left.h, right.h]).toEqual([true, 1024, 1024]);
  expect([top.y < bottom.y, top.w, bottom.w]).toEqual([true, 1024, 1024]);
  expect(whole).toEqual([expect.objectContaining({ w: 1024, h: 1024, parts: [0, 1] })]);
});

test('every order has two strangers or more on the belt, none of them a form of a true part', async () => {
  const orders = (await loadPacks()).flatMap((pack) =>
    dealRounds(workshop, pack, {
      age: 4,
      segment: { id: 'all', kind: 'workshop', characterIds: workshop.practises(pack) },
    }),
  );
  const unfair = orders.filter(({ parts, crates }) => {
    const strangers = crates.filter((crate) => !parts.includes(crate));
    return strangers.length < 2 || strangers.some(({ base }) => parts.some((part) => part.base === base));
  });
  expect(orders.length).toBeGreaterThan(1000);
  expect(unfair.map(({ glyph }) => glyph)).toEqual([]);
});

test('a right first part does not hide a wrong second', async () => {
  const { tries } = playRounds(workshop, [await orderFor('明')], missingSecond());
  expect(tries).toEqual([{ characterId: '明', correct: false }]);
});
