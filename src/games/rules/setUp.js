import { createRandom } from '../../utils/random.js';

const OPTIONS_BY_RANK = [3, 4, 5];
const PIECES_BY_RANK = [4, 6, 9];
const STRUGGLING_BELOW = 0.6;
const AT_EASE_FROM = 0.92;

/** Age sets the rank, and recent results move it a step. A three-year-old always has the fewest options. */
export function levelFor({ age, showPinyin, accuracy = null }) {
  const byAge = Math.min(2, Math.floor((age - 3) / 2));
  const easier = accuracy !== null && accuracy < STRUGGLING_BELOW;
  const harder = age > 3 && accuracy >= AT_EASE_FROM;
  const rank = Math.max(0, Math.min(2, byAge + Number(harder) - Number(easier)));
  return { age, showPinyin, rank, options: OPTIONS_BY_RANK[rank], pieces: PIECES_BY_RANK[rank] };
}

export const suits = (kind, { age, showPinyin }) => age >= kind.age && (showPinyin || !kind.needsPinyin);

export const kindFor = (segment, learner, kinds) =>
  kinds[suits(kinds[segment.kind], learner) ? segment.kind : (segment.standIn ?? segment.kind)];

/** The segment's characters. A stand-in takes those that it can, in order, and fills up from the lesson. */
export function charactersFor(kind, segment, pack) {
  if (kind.id === segment.kind) return segment.characterIds;
  const possible = kind.practises(pack);
  const wanted = segment.characterIds.filter((id) => possible.includes(id));
  return [...new Set([...wanted, ...possible])].slice(0, kind.capacity);
}

/** `learned` are characters that the child has met, and `revisit` the cards of earlier ones that they missed. */
export function roundsFor({ kind, segment, pack, level, learned, revisit, spare, seed }) {
  const inLesson = (character) => pack.cards.some((card) => card.id === character.id);
  return kind.makeRounds({
    pack,
    cards: charactersFor(kind, segment, pack).map((id) => pack.cards.find((card) => card.id === id)),
    revisit: revisit.filter((card) => !inLesson(card)),
    known: [...pack.cards, ...learned.filter((character) => !inLesson(character))],
    spare,
    level,
    random: createRandom(`${segment.id}/${seed}`),
  });
}
