import { BoxGeometry } from 'three/src/geometries/BoxGeometry.js';
import { CylinderGeometry } from 'three/src/geometries/CylinderGeometry.js';
import { SphereGeometry } from 'three/src/geometries/SphereGeometry.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Quaternion } from 'three/src/math/Quaternion.js';
import { Triangle } from 'three/src/math/Triangle.js';
import { Vector3 } from 'three/src/math/Vector3.js';

// The toy blocks that scenery is made of. The content build draws the flat scene from the same blocks.

const { PI, SQRT1_2 } = Math;
const UP = new Vector3(0, 1, 0);
const LIGHT = new Vector3(-0.45, 0.7, 0.55).normalize();
export const OUTLINE = 0.12;

const drum = (sides, top = 0.5) => new CylinderGeometry(top, 0.5, 1, sides);
const halfWheel = (sides) =>
  new CylinderGeometry(0.5, 0.5, 1, sides, 1, false, PI / 2, PI)
    .rotateX(PI / 2)
    .scale(1, 2, 1)
    .translate(0, -0.5, 0);

/** Each fills the unit cube. A `pointed` one needs more room for its outline, and a `painted` one has none. */
export const SHAPES = {
  box: { make: () => new BoxGeometry() },
  drum: { make: () => drum(20) },
  disc: { make: () => drum(64) },
  wheel: { make: () => drum(24).rotateX(PI / 2), round: true },
  arch: { make: () => halfWheel(20) },
  roof: { make: () => halfWheel(2), pointed: true },
  cone: { make: () => drum(20, 0), pointed: true },
  pyramid: { make: () => new CylinderGeometry(0, SQRT1_2, 1, 4).rotateY(PI / 4), pointed: true },
  // With its pole towards the light, the edge of a ball's shade is one of its rings, and so is smooth.
  ball: {
    make: () => new SphereGeometry(0.5, 18, 12).applyQuaternion(new Quaternion().setFromUnitVectors(UP, LIGHT)),
    round: true,
  },
  dome: {
    make: () => new SphereGeometry(0.5, 24, 7, 0, 2 * PI, 0, PI / 2).scale(1, 2, 1).translate(0, -0.5, 0),
    light: UP,
  },
  patch: { make: () => drum(48), painted: true },
  strip: { make: () => new BoxGeometry(), painted: true },
};

function toneOf(facing) {
  if (facing > 0.57) return 1;
  return facing > 0.2 ? 0.93 : 0.83;
}

/** A shape's triangles, standing on y = 0. A `tone` is the share of its colour that a face keeps. */
export function facesOf(shape) {
  const { make, light = LIGHT } = SHAPES[shape];
  const { index, attributes } = make().translate(0, 0.5, 0);
  return Array.from({ length: index.count / 3 }, (_, face) => {
    const corners = [0, 1, 2].map((corner) =>
      new Vector3().fromBufferAttribute(attributes.position, index.getX(3 * face + corner)),
    );
    return { corners, tone: toneOf(Triangle.getNormal(...corners, new Vector3()).dot(light)) };
  });
}

/** From a unit shape to its place in its prop. */
export const solidMatrix = ({ size, at, lean }) =>
  new Matrix4()
    .makeRotationZ(-lean)
    .scale(new Vector3(...size))
    .setPosition(...at);

/** The same for a larger copy, whose inside shows as the outline. Its floor lies just above what it stands on. */
export function outlineMatrix(solid) {
  const [width, height, depth] = solid.size;
  const { pointed, round } = SHAPES[solid.shape];
  const aside = OUTLINE * (pointed ? 3.2 : 2.2);
  const above = OUTLINE * (pointed ? 2.4 : 1.1);
  const overhangs = round || ((pointed || solid.shape === 'dome') && solid.at[1] > 0);
  const below = overhangs ? OUTLINE : -0.05;
  return solidMatrix(solid).multiply(
    new Matrix4()
      .makeScale(1 + aside / width, 1 + (above + below) / height, 1 + aside / depth)
      .setPosition(0, -below / height, 0),
  );
}

/** From a prop to its place on the island. */
export const propMatrix = ({ x, z, turn, size }, scale = 1) =>
  new Matrix4()
    .makeRotationY(turn)
    .scale(new Vector3().setScalar(size * scale))
    .setPosition(x, 0, z);
