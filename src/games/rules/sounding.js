import { NEUTRAL_TONE } from '../../utils/pinyin.js';
import { faceOf } from './moves.js';

export const TONES = [1, 2, 3, 4];
const ROUNDS_HEARD_BY_RANK = [Infinity, 3, 1];

export const withFullTone = (cards) => cards.filter((card) => card.tone !== NEUTRAL_TONE);

/**
 * A character whose sound is asked for. The first rounds say it and later ones must be read, except that a character
 * with several readings is always said, so that only one is right.
 */
export const soundAsked = (card, index, level) => ({
  target: faceOf(card),
  heard: index < ROUNDS_HEARD_BY_RANK[level.rank] || card.readings.length > 1,
});
