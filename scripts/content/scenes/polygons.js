import ClipperLib from 'clipper-lib';

// A ring is a list of [x, y]. Clipper rounds to whole numbers, so callers work on a fine grid.

const { Clipper, ClipperOffset, ClipType, EndType, JoinType, JS, PolyFillType, PolyTree, PolyType } = ClipperLib;
const ARC_TOLERANCE = 1;

const toPath = (ring) => ring.map(([x, y]) => ({ X: Math.round(x), Y: Math.round(y) }));
// Rounding leaves hairline slivers where shapes meet.
const isVisible = (path) => Math.abs(Clipper.Area(path)) > JS.PerimeterOfPath(path, true, 1) / 2;
const toRing = (path) => path.map(({ X, Y }) => [X, Y]);

/** What the rings cover, as separate pieces: each is its outer ring followed by its holes. */
export function piecesOf(rings, rule = 'nonzero') {
  const clipper = new Clipper();
  const tree = new PolyTree();
  const fill = rule === 'evenodd' ? PolyFillType.pftEvenOdd : PolyFillType.pftNonZero;
  clipper.AddPaths(rings.map(toPath), PolyType.ptSubject, true);
  clipper.Execute(ClipType.ctUnion, tree, fill, fill);
  return JS.PolyTreeToExPolygons(tree)
    .filter(({ outer }) => isVisible(outer))
    .map(({ outer, holes }) => [outer, ...holes.filter(isVisible)].map(toRing));
}

function offset(rings, distance, ends) {
  const offsetter = new ClipperOffset(2, ARC_TOLERANCE);
  const paths = [];
  offsetter.AddPaths(rings.map(toPath), JoinType.jtRound, ends);
  offsetter.Execute(paths, distance);
  return piecesOf(paths.map(toRing));
}

export const grown = (pieces, distance) => offset(pieces.flat(), distance, EndType.etClosedPolygon);
export const stroked = (lines, width, cap) =>
  offset(lines, width / 2, cap === 'round' ? EndType.etOpenRound : EndType.etOpenButt);
