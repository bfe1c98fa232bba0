import { ISLAND_RADIUS, SPOTS } from '../../../src/components/scene/view.js';

const RIM = ISLAND_RADIUS - 0.8;
const CLEAR_OF_A_STAND = 3.15;
const LIES_FLAT = 0.3;
const HIDES_A_FIGURE = 3;

const rounded = (value) => Number(value.toFixed(2));
const disc = (color, width, height, y) => ({
  shape: 'disc',
  color,
  size: [width, height, width],
  at: [0, y, 0],
  lean: 0,
});
const fixture = (place, solids) => ({ ...place, turn: 0, size: 1, solids });
const heightOf = ({ solids, size }) => size * Math.max(...solids.map((solid) => solid.at[1] + solid.size[1]));

function placesOf({ at: [x, z], turn, round }) {
  if (!round) return [{ x, z, turn }];
  return Array.from({ length: round }, (_, index) => {
    const angle = turn + (2 * Math.PI * index) / round;
    return { x: rounded(RIM * Math.sin(angle)), z: rounded(RIM * Math.cos(angle)), turn: rounded(angle) };
  }).filter((place) => SPOTS.every((spot) => Math.hypot(place.x - spot.x, place.z - spot.z) > CLEAR_OF_A_STAND));
}

/** Every prop of a setting in painting order: the island, what lies flat on it, and then the rest from back to front. */
export function arrange({ island: [ground, side, base], stands, props }, blocksOf) {
  const width = 2 * ISLAND_RADIUS;
  const island = fixture({ x: 0, z: 0 }, [
    disc(base, width * 0.62, 3, -8.6),
    disc(base, width * 0.84, 3, -5.6),
    disc(side, width * 0.98, 2, -2.6),
    disc(ground, width, 0.7, -0.7),
  ]);
  const placed = props
    .flatMap((placing) => {
      const solids = blocksOf(placing.head).map((solid) => ({ ...solid, color: solid.color ?? placing.paint }));
      return placesOf(placing).map((place) => ({ ...place, size: placing.size, solids }));
    })
    .map((prop) => ({ ...prop, tall: heightOf(prop) > HIDES_A_FIGURE }));
  const standing = [
    ...placed.filter((prop) => heightOf(prop) > LIES_FLAT),
    ...SPOTS.map((spot) => fixture(spot, [disc(stands, 4.2, 0.35, 0)])),
  ];
  return [island, ...placed.filter((prop) => !standing.includes(prop)), ...standing.sort((a, b) => a.z - b.z)];
}
