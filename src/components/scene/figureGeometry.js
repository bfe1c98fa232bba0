import { Float32BufferAttribute } from 'three/src/core/BufferAttribute.js';
import { BufferGeometry } from 'three/src/core/BufferGeometry.js';
import { Color } from 'three/src/math/Color.js';
import { colors } from '../../theme';
import { MESH_GRID, unpackNumbers, unpackPoints } from './meshFormat';

const HALF_THICKNESS = 0.08;
// Far enough apart for a 16-bit depth buffer.
const LAYER_GAP = 0.0006;

export const colouredGeometry = (positions, tints) =>
  new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(tints, 3));

/** A picture as a wooden toy one unit wide, painted on both sides, in one draw call. `foot` is its empty lower margin. */
export function figureGeometry({ edge, layers }, foot) {
  const positions = [];
  const tints = [];
  function add([x, y], z, { r, g, b }) {
    positions.push(x / MESH_GRID - 0.5, 1 - y / MESH_GRID - foot, z);
    tints.push(r, g, b);
  }

  layers.forEach((layer, level) => {
    const points = unpackPoints(layer.points);
    const corners = unpackNumbers(layer.triangles);
    const color = new Color(layer.color);
    for (const side of [1, -1]) {
      for (const corner of corners) add(points[corner], side * (HALF_THICKNESS + level * LAYER_GAP), color);
    }
  });

  const wood = new Color(colors.wood);
  for (const ring of edge.map(unpackPoints)) {
    ring.forEach((from, index) => {
      const to = ring[(index + 1) % ring.length];
      [from, to, from, to, from, to].forEach((point, corner) =>
        add(point, [0, 1, 3].includes(corner) ? HALF_THICKNESS : -HALF_THICKNESS, wood),
      );
    });
  }
  return colouredGeometry(positions, tints);
}
