import { GRID } from '../../learning/polyline.js';

export const KNOB = 104;
const CUTS_BY_RANK = [
  { columns: 2, rows: 2 },
  { columns: 3, rows: 2 },
  { columns: 3, rows: 3 },
];
// A knob is two Bézier curves. Each point is along the edge from its middle, then out from it.
const KNOB_CURVES = [
  [-0.1, 0.1, -0.95, 1, 0, 1],
  [0.95, 1, 0.1, 0.1, 0.45, 0],
];
const NECK = 0.45;

/** A clockwise edge whose knob sticks out (1), is cut in (-1) or is absent (0). */
function edge([x1, y1], [x2, y2], knob) {
  if (knob === 0) return `L${x2} ${y2}`;
  const [dx, dy] = [Math.sign(x2 - x1), Math.sign(y2 - y1)];
  const at = (along, out) =>
    [(x1 + x2) / 2 + KNOB * (along * dx + out * knob * dy), (y1 + y2) / 2 + KNOB * (along * dy - out * knob * dx)]
      .map(Math.round)
      .join(' ');
  const curves = KNOB_CURVES.map(([a, b, c, d, e, f]) => `C${at(a, b)} ${at(c, d)} ${at(e, f)}`);
  return `L${at(-NECK, 0)}${curves.join('')}L${x2} ${y2}`;
}

/** Cuts the glyph's square into interlocking pieces, each with its box and outline on the stroke grid. */
export function cutPieces(rank, random) {
  const { columns, rows } = CUTS_BY_RANK[rank];
  const [width, height] = [GRID / columns, GRID / rows];
  const toss = () => (random() < 0.5 ? 1 : -1);
  const knobs = Array.from({ length: columns * rows }, () => ({ right: toss(), below: toss() }));

  return knobs.map(({ right, below }, id) => {
    const [column, row] = [id % columns, Math.floor(id / columns)];
    const corner = (across, down) => [Math.round((column + across) * width), Math.round((row + down) * height)];
    const corners = [corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)];
    const sides = [
      row === 0 ? 0 : -knobs[id - columns].below,
      column === columns - 1 ? 0 : right,
      row === rows - 1 ? 0 : below,
      column === 0 ? 0 : -knobs[id - 1].right,
    ];
    const edges = sides.map((knob, side) => edge(corners[side], corners[(side + 1) % 4], knob));
    const [x, y] = corner(0.5, 0.5);
    return { id, x, y, width, height, sides, outline: `M${corners[0].join(' ')}${edges.join('')}Z` };
  });
}
