import { Resvg } from '@resvg/resvg-js';
import { DOMParser } from '@xmldom/xmldom';
import svgpath from 'svgpath';
import { Earcut } from 'three/src/extras/Earcut.js';
import { LARGEST_NUMBER, MESH_GRID, packNumbers } from '../../../src/components/scene/meshFormat.js';
import { colors } from '../../../src/theme/index.js';
import { flattenPath, simplify } from '../evolution/geometry/lines.js';
import { grown, piecesOf, stroked } from './polygons.js';

// A picture is 32 units wide, with a margin of one for its outline.
const UNIT = MESH_GRID / 34;
const OUTLINE = 0.75 * UNIT;
const TOLERANCE = 0.07 * UNIT;

const lineage = (node) => (node.getAttribute ? [node, ...lineage(node.parentNode)] : []);
const isFaint = (path) => lineage(path).some((node) => Number(node.getAttribute('opacity') || 1) < 0.6);

function linesOf(path) {
  const moved = lineage(path).reduce(
    (data, node) => data.transform(node.getAttribute('transform')),
    svgpath(path.getAttribute('d')),
  );
  return flattenPath(moved.translate(1, 1).scale(UNIT).toString());
}

// resvg rewrites every kind of shape as a path that carries its own paint. Gradients and faint shading are left out.
function paintedAreas(body) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${body}</svg>`;
  const plain = new Resvg(svg, { font: { loadSystemFonts: false } }).toString().replace(/<defs>.*<\/defs>/s, '');
  const paths = Array.from(new DOMParser().parseFromString(plain, 'image/svg+xml').getElementsByTagName('path'));
  return paths.flatMap((path) => {
    const read = (name) => path.getAttribute(name);
    const shapes = {
      fill: () => piecesOf(linesOf(path), read('fill-rule')),
      stroke: () => stroked(linesOf(path), UNIT * (read('stroke-width') || 1), read('stroke-linecap')),
    };
    return Object.keys(shapes)
      .filter((paint) => read(paint).startsWith('#') && !isFaint(path))
      .map((paint) => ({ color: read(paint), pieces: shapes[paint]() }));
  });
}

const onGrid = (point) => point.map((value) => Math.min(LARGEST_NUMBER, Math.max(0, value)));
const thinned = (ring) =>
  simplify([...ring, ring[0]], TOLERANCE)
    .slice(1)
    .map(onGrid);

function layerOf({ color, pieces }) {
  const points = [];
  const triangles = [];
  for (const rings of pieces.map((piece) => piece.map(thinned))) {
    const holeStarts = rings.slice(1).map((_, hole) => rings.slice(0, hole + 1).flat().length);
    triangles.push(...Earcut.triangulate(rings.flat(2), holeStarts).map((corner) => points.length + corner));
    points.push(...rings.flat());
  }
  return { color, points: packNumbers(points.flat()), triangles: packNumbers(triangles) };
}

/** A picture's mesh, with the shares of its square that lie empty below it (`foot`) and that it fills (`height`). */
export default function pictureMesh(body) {
  const areas = paintedAreas(body);
  const covered = piecesOf(areas.flatMap(({ pieces }) => pieces.flat()));
  const silhouette = grown(covered, OUTLINE);
  const heights = silhouette.flat(2).map(([, y]) => y / MESH_GRID);
  const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
  return {
    foot: Number((1 - bottom).toFixed(2)),
    height: Number((bottom - top).toFixed(2)),
    mesh: {
      // The edge lies inside the outline, so that the far side's ink shows round it.
      edge: grown(silhouette, -0.8 * OUTLINE)
        .flat()
        .map((ring) => packNumbers(thinned(ring).flat())),
      layers: [{ color: colors.ink, pieces: silhouette }, ...areas].map(layerOf).filter(({ triangles }) => triangles),
    },
  };
}
