import { useCallback, useEffect, useRef, useState } from 'react';
import { voice } from '../../services/voice';
import { useOnScreen } from '../useOnScreen';
import { scriptOf } from './script';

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
    const script = scriptOf(story, card);
    setIsTold(false);
    setCue(null);
    speak(script.opening).then((isLatest) => isLatest && (script.cue ? setCue(script.cue) : setIsTold(true)));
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
