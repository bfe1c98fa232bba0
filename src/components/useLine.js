import { useMemo } from 'react';
import { line } from '../locales';

/** A spoken line whose variant stays the same from one render to the next. */
export function useLine(key, values = {}) {
  const valuesAsText = JSON.stringify(values);
  return useMemo(() => line(key, JSON.parse(valuesAsText)), [key, valuesAsText]);
}
