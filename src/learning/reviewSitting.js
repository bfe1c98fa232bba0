import { NEUTRAL_TONE } from '../utils/pinyin.js';
import { listenQuestion, meaningQuestion, wordQuestion } from './questions.js';
import { tracingGuideFor, writesFromMemory } from './writing.js';

export const SITTING_LENGTH = 10;
/** Dictation is slow, so a sitting has only a few beyond the characters that were missed in writing. */
const EXTRA_DICTATIONS = 3;

/** A character never missed is asked a different way at each box. */
function questionFor(card, { lastMiss, box }, pool, findCharacter) {
  const rival =
    lastMiss?.picked && (findCharacter(lastMiss.picked) ?? card.alike.find(({ glyph }) => glyph === lastMiss.picked));
  if (lastMiss?.skill === 'use' || card.tone === NEUTRAL_TONE) return wordQuestion(card, pool, rival);
  if (lastMiss) return listenQuestion(card, pool, rival);
  const ask = [listenQuestion, meaningQuestion, wordQuestion][box % 3];
  return ask(card, pool) ?? wordQuestion(card, pool);
}

/** How each due character is asked: the way it was missed. A reading task keeps a question for when nothing can listen. */
export function planSitting({ due, cards, band, pool, findCharacter }) {
  let dictationsLeft = EXTRA_DICTATIONS;
  return cards.map((card, index) => {
    const { lastMiss } = due[index];
    const fromMemory = writesFromMemory(card, band);
    if (lastMiss?.step === 'write' || lastMiss?.skill === 'write') {
      return { kind: 'write', card, guide: fromMemory ? 'memory' : tracingGuideFor(band) };
    }
    if (!lastMiss && fromMemory && dictationsLeft-- > 0) return { kind: 'write', card, guide: 'memory' };
    const question = questionFor(card, due[index], pool, findCharacter);
    return { kind: lastMiss?.step === 'read' ? 'read' : 'choose', card, question };
  });
}
