import { useEffect, useRef } from 'react';
import { voice } from '../services/voice';
import { useOnScreen } from './useOnScreen';

const wordsOf = (utterance) =>
  [utterance]
    .flat(Infinity)
    .filter(Boolean)
    .map((part) => part.text ?? part.glyph ?? part)
    .join(' ');

/** Speaks when the words change or their screen comes into view, and returns a function that says them again. */
export function usePrompt(utterance) {
  const onScreen = useOnScreen();
  const words = wordsOf(utterance);
  const latest = useRef(utterance);
  latest.current = utterance;

  useEffect(() => {
    if (onScreen && words) return voice.announce(latest.current);
  }, [onScreen, words]);

  return () => voice.say(latest.current);
}
