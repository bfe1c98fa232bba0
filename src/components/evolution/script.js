import { line } from '../../locales';
import { OPENING_MS, moveMsOf } from './frames';

const SYLLABLE_MS = 300;

/**
 * What is said as a story opens and, if a sound part is coming, the `cue` to say at the stop where it arrives.
 * An origin's first sentence is about the meaning, so it goes with the meaning part if it can end in time.
 */
export function scriptOf(story, card) {
  const { stops } = story;
  const stop = stops.findIndex(({ captions }) => captions);
  const part = card.parts[stops[stop]?.captions.find(({ tone }) => tone === 'sound')?.part];
  if (!part?.pinyin) return { opening: card.origin };

  const sound = { text: part.base, pinyin: part.pinyin };
  const [, first, rest] = card.origin.match(/^([^。！？]*.?)(.*)$/);
  const arrivalMs = OPENING_MS + stop * moveMsOf(story);
  return rest && (first.length + 1) * SYLLABLE_MS <= arrivalMs
    ? { opening: [card, first], cue: { stop, speech: [sound, rest] } }
    : { opening: [card, line('evolution:say.opening')], cue: { stop, speech: [sound, card.origin] } };
}
