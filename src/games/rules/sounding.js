import { NEUTRAL_TONE } from '../../utils/pinyin.js';
import { cardsInTurn, faceOf } from './questions.js';

export const TONES = [1, 2, 3, 4];
const ROUNDS_HEARD_BY_RANK = [Infinity, 3, 1];

export const withFullTone = (cards) => cards.filter((card) => card.tone !== NEUTRAL_TONE);

export const everyFullTone = (pack) => withFullTone(pack.cards).map((card) => card.id);

/**
 * At least `fewest` rounds that ask for a character's sound. The first ones say it and later ones must be read, except
 * that a character with several readings is always said, so that only one is right.
 */
export const soundsAsked = (context, fewest) =>
  cardsInTurn({ ...context, revisit: withFullTone(context.revisit) }, fewest).map((card, index) => ({
    target: faceOf(card),
    heard: index < ROUNDS_HEARD_BY_RANK[context.level.rank] || card.readings.length > 1,
  }));
