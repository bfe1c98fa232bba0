/** Ink reaches about this far beyond a stroke's centre line. */
const INK_REACH = 36;

/** The box round some strokes, by its centre and size on the stroke grid. */
export function boxOf(strokes) {
  const points = strokes.flatMap((stroke) => stroke.median);
  const [[left, right], [top, bottom]] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return [Math.min(...values) - INK_REACH, Math.max(...values) + INK_REACH];
  });
  return { x: (left + right) / 2, y: (top + bottom) / 2, w: right - left, h: bottom - top };
}

/** How far apart two points are along the axis where they differ most: what keeps square spots off each other. */
export const apart = (a, b) => Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]));

/** The first of `list` for which `valueOf` is greatest. */
export function greatest(list, valueOf) {
  const values = list.map(valueOf);
  return list[values.indexOf(Math.max(...values))];
}

/** The strokes' names as one text. A part squeezed to the left ends in 提 or 点, and is still the same part. */
export const spellStrokes = (strokes) => strokes.map(({ name }) => ({ 提: '横', 捺: '点' })[name] ?? name).join(' ');
