import { HAN_RANGE } from './han.js';

const CLUSTER = new RegExp(`([^${HAN_RANGE}]*)([${HAN_RANGE}])([^${HAN_RANGE}“‘《（]*)`, 'g');

/** Each character with its punctuation, so that no line starts with a comma or ends on an opening quote. */
export const clustersOf = (text) =>
  [...text.matchAll(CLUSTER)].map(([, before, glyph, after]) => ({ before, glyph, after }));
