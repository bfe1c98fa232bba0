const CLUSTER = /([“‘《（]*)([\u3400-\u9fff])([^\u3400-\u9fff“‘《（]*)/g;

/** Each character with its punctuation, so that no line starts with a comma or ends on an opening quote. */
export const clustersOf = (text) =>
  [...text.matchAll(CLUSTER)].map(([, before, glyph, after]) => ({ before, glyph, after }));
