// Where things are. The island's top is the plane y = 0, with x to the right and z towards the child. The camera has
// no perspective, so the 3D scene, its flat picture and the touch targets all follow from these few numbers.

export const ISLAND_RADIUS = 12;
export const TILT = 0.68;
export const FIGURE_SIZE = 5.4;
/** The part of the view that the flat picture covers, y up. */
export const POSTER = { left: -13, top: 19, width: 26, height: 33 };
/** Where a lesson's five figures stand: the back row, then the front row. */
export const SPOTS = [
  { x: -6.7, z: -0.3 },
  { x: 0, z: -1 },
  { x: 6.7, z: -0.3 },
  { x: -3.6, z: 7.4 },
  { x: 3.6, z: 7.4 },
];

const ALWAYS_SEEN = { width: 20, height: 25, middle: 3 };
const HOP_HEIGHT = 3;
const HOVER_HEIGHT = 1;
const REVEALED_SCALE = 2.4;
const NEAREST_PROP_SCALE = 0.35;

/** How the scene fits a box: `unit` dp to a scene unit, and the island's centre at `x`, `y` dp. */
export function frameIn({ width, height }) {
  const unit = Math.min(width / ALWAYS_SEEN.width, height / ALWAYS_SEEN.height);
  return { width, height, unit, x: width / 2, y: height / 2 + ALWAYS_SEEN.middle * unit };
}

function turned({ x, z }, turn) {
  'worklet';
  return { x: x * Math.cos(turn) + z * Math.sin(turn), z: z * Math.cos(turn) - x * Math.sin(turn) };
}

/** Tall scenery shrinks as it comes round to the front, so that it never hides a figure. */
export function propScale(prop, turn) {
  if (!prop.tall) return 1;
  const from = Math.max(prop.z, -4);
  const along = Math.min(1, Math.max(0, (turned(prop, turn).z - from) / 8));
  return 1 - (1 - NEAREST_PROP_SCALE) * along * along * (3 - 2 * along);
}

/**
 * Where the foot of figure `index` is seen, y up, and how it is held. In `motion`, `idle` loops from 0 to 1, `hop` runs
 * from 0 to 1 for the figure `hopping`, and `reveal` brings the figure `wanted` up close.
 */
export function poseOf(figure, index, { turn, idle, hop, hopping, wanted, reveal }) {
  'worklet';
  const { x, z } = turned(figure, turn);
  const wave = Math.sin(2 * Math.PI * (idle + index / 5));
  const leap = index === hopping ? hop : 0;
  const near = index === wanted ? reveal : 0;
  const bounce = index === wanted ? 0.5 * Math.abs(Math.sin(4 * Math.PI * idle)) : 0;
  const lift = (figure.floats ? HOVER_HEIGHT + 0.25 * wave : 0) + bounce + 4 * HOP_HEIGHT * leap * (1 - leap);
  const revealedFoot = ALWAYS_SEEN.middle - (FIGURE_SIZE * REVEALED_SCALE) / 2;
  return {
    x: x * (1 - near),
    y: -z * Math.sin(TILT) * (1 - near) + revealedFoot * near,
    depth: z * Math.cos(TILT) + 20 * near,
    lift: lift * (1 - near),
    scale: 1 + (REVEALED_SCALE - 1) * near,
    twirl: 2 * Math.PI * leap,
    sway: wave,
  };
}
