import { characters, getCharacter, loadCards } from '../../course';
import { spareOf } from '../../learning/distractors.js';
import { getLearner, getRecentAccuracy, getReviewItems } from '../../stores/learner';
import { sample } from '../../utils/random.js';
import * as kinds from '../kinds.js';
import { kindFor, levelFor, roundsFor } from '../rules/setUp.js';

const LEARNED_IN_PLAY = 30;
const REVISITS = 2;
const SHAKY_UP_TO_BOX = 2;
const REVISIT_WAIT_MS = 1200;

export const kindPlayed = (segment) => kindFor(segment, getLearner(), kinds);

/** All that the rounds follow from. It is saved with the place, so a resumed game is the same game. */
function deal(pack, segment) {
  const learner = getLearner();
  const items = getReviewItems();
  const earlier = Object.keys(items).filter((id) => getCharacter(id) && !pack.lesson.characterIds.includes(id));
  const shaky = earlier.filter((id) => items[id].wrongCount > 0 && items[id].box <= SHAKY_UP_TO_BOX);
  return {
    segmentId: segment.id,
    kindId: kindPlayed(segment).id,
    seed: Math.floor(Math.random() * 1e9),
    level: levelFor({ ...learner, accuracy: getRecentAccuracy() }),
    learnedIds: sample(earlier, LEARNED_IN_PLAY, Math.random),
    revisitIds: sample(shaky, REVISITS, Math.random),
  };
}

// Earlier lessons' cards may not be on the device, and the game is whole without them.
const loadRevisits = (ids) =>
  Promise.race([loadCards(ids).catch(() => []), new Promise((resolve) => setTimeout(resolve, REVISIT_WAIT_MS, []))]);

export async function prepareSegment({ pack, segment, place }) {
  const resumed = place?.segmentId === segment.id && [segment.kind, segment.standIn].includes(place.kindId);
  const { tally, ...dealt } = resumed ? place : deal(pack, segment);
  const { kindId, level, seed, learnedIds, revisitIds } = dealt;
  const kind = kinds[kindId];
  const revisit = await loadRevisits(revisitIds);
  const learned = learnedIds.flatMap((id) => getCharacter(id) ?? []);
  const rounds = roundsFor({ kind, segment, pack, level, learned, revisit, spare: spareOf(characters), seed });
  const loadedIds = revisit.map((card) => card.id);
  return {
    kind,
    rounds,
    dealt: { ...dealt, revisitIds: loadedIds },
    savedTally: tally?.round < rounds.length ? tally : undefined,
    practisedIds: [...pack.lesson.characterIds, ...loadedIds],
  };
}
