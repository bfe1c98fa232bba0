import { useCallback, useEffect, useRef } from 'react';
import { voice } from '../services/voice';
import { useOnScreen } from './useOnScreen';

const wordsOf = (utterance) =>
  [utterance]
    .flat(Infinity)
    .filter(Boolean)
    .map((part) => part.text ?? part.glyph ?? part)
    .join(' ');

/** Unless `quiet`, speaks when the words change or their screen comes into view. Returns a function that says them. */
export function usePrompt(utterance, quiet = false) {
  const onScreen = useOnScreen();
  const words = wordsOf(utterance);
  const latest = useRef(utterance);
  latest.current = utterance;

  const hush = useRef(null);
  const speak = useCallback(() => {
    hush.current = voice.announce(latest.current);
  }, []);

  useEffect(() => {
    if (onScreen && words && !quiet) speak();
    return () => hush.current?.();
  }, [onScreen, quiet, speak, words]);

  return speak;
}
