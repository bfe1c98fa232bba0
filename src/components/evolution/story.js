export const ANCIENT_ERAS = ['oracle', 'bronze', 'seal', 'clerical'];

// These stops take today's glyph apart: they are teaching, not history.
const ASSEMBLY = ['parts', 'strokes'];

/** Each form that a story shows, in order, as `{ era, of }`, where `of` is the character itself or one of its parts. */
export const formsShown = ({ stops }) =>
  stops.filter(({ era }) => !ASSEMBLY.includes(era)).flatMap(({ era, of }) => of.map((glyph) => ({ era, of: glyph })));
