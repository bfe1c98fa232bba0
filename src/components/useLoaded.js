import { useCallback, useEffect, useRef, useState } from 'react';

/** Runs `load` whenever `key` changes, and never shows one key's value under another. */
export function useLoaded(load, key) {
  const [result, setResult] = useState(null);
  const [tries, setTries] = useState(0);
  const latestLoad = useRef(load);
  latestLoad.current = load;

  useEffect(() => {
    let wanted = true;
    Promise.resolve(latestLoad.current()).then(
      (value) => wanted && setResult({ key, tries, value }),
      (error) => wanted && setResult({ key, tries, error, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [key, tries]);

  const retry = useCallback(() => setTries((count) => count + 1), []);
  const { value, error, failed = false } = result && result.key === key && result.tries === tries ? result : {};
  return { value, error, failed, retry };
}
