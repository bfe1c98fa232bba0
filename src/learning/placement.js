import { NEUTRAL_TONE } from '../utils/pinyin.js';
import { pick, shuffle } from '../utils/random.js';
import { pickDistractors } from './distractors.js';

export const PLACEMENT_LENGTH = 20;
const OPTIONS = 4;
const SLIP = 0.1;
// A lesson is skipped only when we are this sure that the child knows what comes before it.
const SURE = 0.7;
const KNOWN_SHARE_OF_THEMED = 0.9;
const CANDIDATES_AN_ENTRY = 3;

const entropy = (chance) => -chance * Math.log2(chance) - (1 - chance) * Math.log2(1 - chance);
const chanceOfRight = (chanceKnown) => chanceKnown * (1 - SLIP) + (1 - chanceKnown) / OPTIONS;
const chanceOfAnswer = (correct, chanceKnown) =>
  correct ? chanceOfRight(chanceKnown) : 1 - chanceOfRight(chanceKnown);
const doubtOf = (chanceKnown) => entropy(chanceOfRight(chanceKnown));
const canBeHeardAlone = ({ tone }) => tone !== NEUTRAL_TONE;

/**
 * The test supposes that a child knows the course's first N characters, and narrows N down to a free lesson.
 * An answer is `{ characterId, correct }`.
 */
export function createPlacement({ characters, lessonsOf }, age) {
  const rankOf = new Map(characters.map(({ id }, rank) => [id, rank]));
  const free = lessonsOf('curriculum').filter((lesson) => !lesson.premium);
  const starts = [...free.map((lesson) => rankOf.get(lesson.characterIds[0])), characters.length + 1];
  const entries = free.map((lesson, index) => ({ lesson, from: starts[index], to: starts[index + 1] }));

  // Each entry is as likely as another, except that the younger the child, the likelier a blank slate.
  const prior = new Float64Array(entries.flatMap(({ from, to }) => Array(to - from).fill(1 / (to - from))));
  prior[0] += Math.max(0, 7 - age);

  /** How much belief the answers leave for N in a range. */
  function beliefAfter(answers) {
    const weights = prior.slice();
    for (const { characterId, correct } of answers) {
      const rank = rankOf.get(characterId);
      const ifUnknown = chanceOfAnswer(correct, 0);
      const ifKnown = chanceOfAnswer(correct, 1);
      for (let known = 0; known < weights.length; known++) weights[known] *= rank < known ? ifKnown : ifUnknown;
    }
    const below = new Float64Array(weights.length + 1);
    for (let known = 0; known < weights.length; known++) below[known + 1] = below[known] + weights[known];
    return (from, to = weights.length) => (from < to ? (below[to] - below[from]) / below[weights.length] : 0);
  }

  /** The ranks of the last few askable characters before an entry, or of the course's first when none is left. */
  function ranksBefore({ from }, isAskable) {
    const ranks = [];
    for (let rank = from - 1; rank >= 0 && ranks.length < CANDIDATES_AN_ENTRY; rank--) {
      if (isAskable(characters[rank])) ranks.push(rank);
    }
    return ranks.length > 0 ? ranks.reverse() : [characters.findIndex(isAskable)];
  }

  /** The doubt about an answer, less what would remain if the entry were known. */
  function gainOfAsking(rank, belief) {
    const { from, to } = entries.find((entry) => rank < entry.to);
    const within = belief(from, to);
    const doubtWithin = within && within * doubtOf(belief(rank + 1, to) / within);
    return doubtOf(belief(rank + 1)) - (belief(0, from) * doubtOf(0) + doubtWithin + belief(to) * doubtOf(1));
  }

  /** The character whose answer says most about which entry is right. */
  function nextCharacter(answers, random) {
    const belief = beliefAfter(answers);
    const asked = new Set(answers.map(({ characterId }) => characterId));
    const isAskable = (character) => canBeHeardAlone(character) && !asked.has(character.id);
    const candidates = entries.slice(1).map((entry) => pick(ranksBefore(entry, isAskable), random));
    const gains = candidates.map((rank) => gainOfAsking(rank, belief));
    return characters[candidates[gains.indexOf(Math.max(...gains))]];
  }

  function themedStart(known) {
    const themed = lessonsOf('themed');
    return themed.findLast((lesson, index) => {
      const earlier = themed.slice(0, index).flatMap(({ characterIds }) => characterIds);
      return (
        !lesson.premium &&
        earlier.filter((id) => rankOf.get(id) < known).length >= KNOWN_SHARE_OF_THEMED * earlier.length
      );
    });
  }

  function startLessonIds(answers) {
    const belief = beliefAfter(answers);
    const entry = answers.length === 0 ? entries[0] : entries.findLast(({ from }) => belief(from) >= SURE);
    return { curriculum: entry.lesson.id, themed: themedStart(entry.from).id };
  }

  return { nextCharacter, startLessonIds };
}

/** Four pictures or, where the character has none, four sounds. Other topics keep pictures from being confused. */
export function placementOptions(card, characters, random) {
  const known = characters.filter((other) => canBeHeardAlone(other) && other.themeTag !== card.themeTag);
  const by = card.picture ? ['picture', 'sound'] : 'sound';
  return shuffle(
    [card, ...pickDistractors({ target: card, count: OPTIONS - 1, known, by, random, lookAlikes: 0 })],
    random,
  );
}
