const WIDTH = 360;
const LEAST_HEIGHT = 420;
const MOST_HEIGHT = 580;
const LARGEST_UNIT = 1.9;

/** Centres the board on the screen, between the dp taken `above` and `below` it. */
export function fitBoard(screen, above, below) {
  const room = screen.height - above - below;
  const unit = Math.min(screen.width / WIDTH, room / LEAST_HEIGHT, LARGEST_UNIT);
  const height = Math.min(room / unit, MOST_HEIGHT);
  const left = (screen.width - WIDTH * unit) / 2;
  const top = above + (room - height * unit) / 2;
  return {
    unit,
    width: WIDTH,
    height,
    slack: height - LEAST_HEIGHT,
    frame: { left, top, width: WIDTH * unit, height: height * unit },
    edges: {
      left: -left / unit,
      top: -top / unit,
      right: (screen.width - left) / unit,
      bottom: (screen.height - top) / unit,
    },
  };
}

/** Centres for `count` things in even, centred rows around `x, y`, `stepX` and `stepY` apart. */
export function arrange(count, { x = WIDTH / 2, y, stepX, stepY = stepX, columns = count }) {
  const rows = Math.ceil(count / columns);
  const perRow = Math.ceil(count / rows);
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / perRow);
    const inRow = Math.min(perRow, count - row * perRow);
    return { x: x + ((index % perRow) - (inRow - 1) / 2) * stepX, y: y + (row - (rows - 1) / 2) * stepY };
  });
}

const SIDE_MARGIN = 6;

/** Places for `count` things of `w` by `h` between two heights, in the columns that let them `zoom` most. */
export function spread(count, { w, h }, { top, bottom }, largestZoom) {
  const zoomFor = (columns) =>
    Math.min(largestZoom, (WIDTH - 2 * SIDE_MARGIN) / columns / w, (bottom - top) / Math.ceil(count / columns) / h);
  const [columns] = [3, 2, 4, 5].sort((a, b) => zoomFor(b) - zoomFor(a));
  const zoom = zoomFor(columns);
  return { zoom, places: arrange(count, { y: (top + bottom) / 2, stepX: w * zoom, stepY: h * zoom, columns }) };
}

/** An `x` every `step` from the screen's left edge to beyond its right. */
export const stepsAcross = ({ left, right }, step) =>
  Array.from({ length: Math.ceil((right - left) / step) + 1 }, (_, index) => left + index * step);

/** `count` points strewn over a box. Steps of these two shares never bunch or fall into rows. */
export const scatter = (count, { left, right, top, bottom }) =>
  Array.from({ length: count }, (_, index) => ({
    x: left + ((0.3 + index * 0.7549) % 1) * (right - left),
    y: top + ((0.1 + index * 0.5698) % 1) * (bottom - top),
  }));

const SNAP_MARGIN = 18;

/** The nearest box that a point is on or just beside. */
export function boxUnder(point, boxes) {
  const distance = (box) => Math.hypot(box.x - point.x, box.y - point.y);
  return boxes
    .filter(({ x, y, w, h }) => Math.max(Math.abs(x - point.x) - w / 2, Math.abs(y - point.y) - h / 2) <= SNAP_MARGIN)
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** An SVG path for ground or water: a wavy top at `y`, filled past the screen's sides and foot. */
export function groundPath(edges, y, { rise = 0, length = 120, shift = 0 } = {}) {
  const start = edges.left - 20 - shift;
  const halves = Math.ceil((edges.right + 20 - start) / length);
  const waves = `q${length / 2} ${-2 * rise} ${length} 0${`t${length} 0`.repeat(halves - 1)}`;
  return `M${start} ${y}${waves}V${edges.bottom + 20}H${start}Z`;
}
