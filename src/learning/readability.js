export const READABLE_SHARE = 0.9;

/** The share of a running text, repeats included, that is in the set `known`. */
export const knownShare = (glyphs, known) => [...glyphs].filter((glyph) => known.has(glyph)).length / glyphs.length;
