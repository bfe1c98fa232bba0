import { Matrix4 } from 'three/src/math/Matrix4.js';
import { facesOf, OUTLINE, propMatrix, SHAPES, solidMatrix } from '../../../src/components/scene/solids.js';
import { POSTER, TILT } from '../../../src/components/scene/view.js';
import { colors } from '../../../src/theme/index.js';
import { piecesOf } from './polygons.js';

const GRID = 50;
const FACES = Object.fromEntries(Object.keys(SHAPES).map((shape) => [shape, facesOf(shape)]));

const facesCamera = ([[ax, ay], [bx, by], [cx, cy]]) => (bx - ax) * (cy - ay) < (by - ay) * (cx - ax);
const stepsRound = (ring) => ring.slice(1).map(([x, y], index) => [x - ring[index][0], y - ring[index][1]]);
const pathOf = (faces) =>
  piecesOf(faces.map(({ corners }) => corners))
    .flat()
    .map((ring) => `M${ring[0]}l${stepsRound(ring)}z`)
    .join('')
    .replaceAll(',-', '-');

function drawSolid(solid, prop) {
  const toView = new Matrix4().makeRotationX(TILT).multiply(propMatrix(prop)).multiply(solidMatrix(solid));
  const project = (corner) => {
    const { x, y } = corner.clone().applyMatrix4(toView);
    return [(x - POSTER.left) * GRID, (POSTER.top - y) * GRID];
  };
  const seen = FACES[solid.shape]
    .map(({ corners, tone }) => ({ corners: corners.map(project), tone }))
    .filter(({ corners }) => facesCamera(corners));
  if (SHAPES[solid.shape].painted) return `<path fill="${solid.color}" d="${pathOf(seen)}"/>`;

  const shades = [...new Set(seen.map(({ tone }) => tone))]
    .filter((tone) => tone < 1)
    .map(
      (tone) =>
        `<path fill-opacity="${(1 - tone).toFixed(2)}" d="${pathOf(seen.filter((face) => face.tone === tone))}"/>`,
    );
  const outline = `stroke="${colors.ink}" stroke-width="${Math.round(OUTLINE * prop.size * GRID)}"`;
  return `<path fill="${solid.color}" ${outline} d="${pathOf(seen)}"/>${shades.join('')}`;
}

/** The unturned island as an SVG picture. Props, and the blocks of each, are painted in the order given. */
export default function drawPoster(props) {
  const [width, height] = [POSTER.width * GRID, POSTER.height * GRID];
  const blocks = props.flatMap((prop) => prop.solids.map((solid) => drawSolid(solid, prop)));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"><g stroke-linejoin="round">${blocks.join('')}</g></svg>`;
}
