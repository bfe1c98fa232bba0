import { useCallback, useEffect, useRef, useState } from 'react';
import { line } from '../../locales';
import { voice } from '../../services/voice';
import { useOnScreen } from '../useOnScreen';

// The origin is told from the start, unless a sound part is coming: then it waits for that part to say its sound.
function cueOf({ stops }, card) {
  const stop = stops.findIndex(({ captions }) => captions);
  const sound = card.parts[stops[stop]?.captions.find(({ tone }) => tone === 'sound')?.part];
  if (!sound?.pinyin || !sound.glyph) return { stop: 0, speech: card.origin };
  return { stop, speech: [{ text: sound.glyph, pinyin: sound.pinyin }, card.origin] };
}

export function useNarration(story, card, current) {
  const onScreen = useOnScreen();
  const [cue, setCue] = useState(null);
  const [isTold, setIsTold] = useState(false);
  const speaking = useRef(null);

  // Resolves false if this hook has moved on since; being cut short by another voice still ends the telling.
  const speak = useCallback(async (speech) => {
    const mine = (speaking.current = voice.say(speech));
    await mine;
    if (speaking.current !== mine) return false;
    speaking.current = null;
    return true;
  }, []);

  const fallSilent = useCallback(() => {
    if (speaking.current) voice.stop();
    speaking.current = null;
    setCue(null);
  }, []);

  const begin = useCallback(() => {
    const next = cueOf(story, card);
    setIsTold(false);
    setCue(next);
    if (next.stop > 0) speak([card, line('evolution:say.opening')]);
  }, [card, speak, story]);

  const hush = useCallback(() => {
    fallSilent();
    setIsTold(true);
  }, [fallSilent]);

  const interject = useCallback(
    (speech) => {
      hush();
      speak(speech);
    },
    [hush, speak],
  );

  useEffect(() => {
    if (!cue || current < cue.stop) return;
    setCue(null);
    speak(cue.speech).then((isLatest) => isLatest && setIsTold(true));
  }, [cue, current, speak]);

  useEffect(() => {
    if (onScreen) return fallSilent;
  }, [fallSilent, onScreen]);

  return { isTold, begin, hush, interject };
}
