export const READABLE_SHARE = 0.9;

/** The share of a running text, repeats included, that is in the set `known`. */
export const knownShare = (glyphs, known) => [...glyphs].filter((glyph) => known.has(glyph)).length / glyphs.length;

/** A book suits a child who has finished its lesson, or has met enough of its characters in either mode. */
export const canRead = ({ lessonId, glyphs }, { progress, known }) =>
  progress[lessonId]?.state === 'complete' || knownShare(glyphs, known) >= READABLE_SHARE;

/** The book written for this lesson, or else one that its characters have just brought within reach. */
export function bookOpenedBy(lesson, books, known) {
  const before = new Set([...known].filter((glyph) => !lesson.characterIds.includes(glyph)));
  const after = new Set([...known, ...lesson.characterIds]);
  const justReached = ({ glyphs }) =>
    knownShare(glyphs, before) < READABLE_SHARE && knownShare(glyphs, after) >= READABLE_SHARE;
  return books.find(({ lessonId }) => lessonId === lesson.id) ?? books.find(justReached);
}
