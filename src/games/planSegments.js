import { createRandom, shuffle } from '../utils/random.js';
import * as kinds from './kinds.js';
import { charactersFor, kindFor, suits } from './rules/setUp.js';

export const GROUPS = ['characters', 'puzzles', 'words'];
const THEMED_LEARNER = { age: 4, showPinyin: false };
const YOUNGEST_LEARNER = { age: 3, showPinyin: false };
export const LEARNERS = [3, 4, 5, 6].flatMap((age) => [true, false].map((showPinyin) => ({ age, showPinyin })));

const sortBy = (list, valueOf) => [...list].sort((a, b) => valueOf(a) - valueOf(b));

/** Gives each character to one kind, the hardest to place first, then fills each kind up with the least practised. */
function shareOut(trio, ids, practisedBy) {
  const shares = trio.map((kind) => ({ kind, possible: practisedBy.get(kind), ids: [] }));
  const takers = (id) => shares.filter((share) => share.possible.includes(id));
  const room = (share) => share.kind.capacity - share.ids.length;

  for (const id of sortBy(ids, (each) => takers(each).length)) {
    const [roomiest] = sortBy(takers(id), (share) => -room(share));
    if (roomiest && room(roomiest) > 0) roomiest.ids.push(id);
  }
  for (const share of shares) {
    const others = share.possible.filter((id) => !share.ids.includes(id));
    const turns = (id) => shares.filter((each) => each.ids.includes(id)).length;
    share.ids.push(...sortBy(others, turns).slice(0, room(share)));
  }
  return shares;
}

function coversLesson(segments, pack) {
  return LEARNERS.every((learner) => {
    const practised = segments.flatMap((segment) => charactersFor(kindFor(segment, learner, kinds), segment, pack));
    return pack.cards.every((card) => practised.includes(card.id));
  });
}

/** The least used three kinds, and stand-ins, that practise all of a lesson without the `resting` ones. */
function planLesson(pack, earlier, resting) {
  const { lesson } = pack;
  const inOrder = Object.keys(kinds)
    .filter((id) => !resting.includes(id))
    .sort();
  const shuffled = shuffle(inOrder, createRandom(lesson.id)).map((id) => kinds[id]);
  const practisedBy = new Map(shuffled.map((kind) => [kind, kind.practises(pack)]));
  const playable = shuffled.filter(
    (kind) => practisedBy.get(kind).length > 0 && (lesson.mode !== 'themed' || suits(kind, THEMED_LEARNER)),
  );

  const costsBy = (isUse) =>
    new Map(playable.map((kind) => [kind, earlier.filter((segment) => isUse(segment, kind.id)).length]));
  const cost = costsBy((segment, id) => segment.kind === id);
  const standInCost = costsBy((segment, id) => (segment.standIn ?? segment.kind) === id);

  const trios = ([first, second, third], costs) =>
    sortBy(
      first.flatMap((a) => second.flatMap((b) => third.map((c) => [a, b, c]))),
      (trio) => trio.reduce((sum, kind) => sum + (costs.get(kind) ?? 0), 0),
    );
  const ofGroup = (list, group) => list.filter((kind) => kind.group === group);
  const forAnyone = playable.filter((kind) => suits(kind, YOUNGEST_LEARNER));
  const standInsFor = ({ group }) => (ofGroup(forAnyone, group).length > 0 ? ofGroup(forAnyone, group) : forAnyone);
  const candidates = GROUPS.map((group) => ofGroup(playable, group));
  const ids = pack.cards.map((card) => card.id);

  for (const trio of trios(candidates, cost)) {
    const shares = shareOut(trio, ids, practisedBy);
    if (!ids.every((id) => shares.some((share) => share.ids.includes(id)))) continue;
    const understudies = trio.map((kind) => (forAnyone.includes(kind) ? [null] : standInsFor(kind)));

    for (const standIns of trios(understudies, standInCost)) {
      const cast = [...trio, ...standIns.filter(Boolean)];
      if (new Set(cast).size < cast.length) continue;
      const segments = trio.map((kind, index) => ({
        id: `${lesson.id}-${index + 1}`,
        lessonId: lesson.id,
        kind: kind.id,
        standIn: standIns[index]?.id ?? null,
        puzzle: kind.group === 'puzzles',
        characterIds: shares[index].ids,
      }));
      if (coversLesson(segments, pack)) return segments;
    }
  }
  return null;
}

/** Three segments for each pack that three can cover. Packs come in lesson order, and the same packs always give the same plan. */
export function planSegments(packs) {
  const plannedByMode = { themed: [], curriculum: [] };
  return packs.flatMap((pack) => {
    const earlier = plannedByMode[pack.lesson.mode];
    const justPlayed = earlier.slice(-GROUPS.length).flatMap(({ kind, standIn }) => [kind, standIn]);
    const segments = planLesson(pack, earlier, justPlayed) ?? planLesson(pack, earlier, []) ?? [];
    earlier.push(...segments);
    return segments;
  });
}
