import { Vector3 } from 'three/src/math/Vector3.js';
import { openCourse } from '../../../scripts/content/openCourse.js';
import { sizes } from '../../theme';
import { createIsland } from './createIsland';
import { FIGURE_SIZE, frameIn, poseOf, propScale, SPOTS } from './view';

const AT_REST = { turn: 0, idle: 0, hop: 0, hopping: -1, wanted: -1, reveal: 0 };
const TURNS = Array.from({ length: 72 }, (_, step) => (step * Math.PI) / 36);
const posesAt = (turn) => SPOTS.map((spot, index) => poseOf(spot, index, { ...AT_REST, turn }));

test.each([
  [282, 370],
  [352, 660],
  [980, 560],
])(
  'in %i × %i every figure is large enough and its middle is in view, however the island is turned',
  (width, height) => {
    const { unit, x, y } = frameIn({ width, height });
    expect(FIGURE_SIZE * unit).toBeGreaterThanOrEqual(sizes.childTarget);
    for (const pose of TURNS.flatMap(posesAt)) {
      expect(Math.abs(pose.x) * unit).toBeLessThan(x - 20);
      expect(y - pose.y * unit).toBeLessThan(height);
      expect(y - (pose.y + FIGURE_SIZE) * unit).toBeGreaterThan(0);
    }
  },
);

test('no figure ever covers the middle of another', () => {
  for (const poses of TURNS.map(posesAt)) {
    const gaps = poses.flatMap((a, index) =>
      poses.slice(0, index).map((b) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y))),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(FIGURE_SIZE / 2);
  }
});

test('a touch target stays on the stand that three draws', () => {
  const { group, turnTo } = createIsland([]);
  turnTo(2);
  posesAt(2).forEach((pose, index) => {
    const drawn = group.localToWorld(new Vector3(SPOTS[index].x, 0, SPOTS[index].z));
    expect(drawn.distanceTo(new Vector3(pose.x, pose.y, pose.depth))).toBeCloseTo(0);
  });
});

test('only the tapped figure hops, and it lands again', () => {
  const liftsAt = (hop) => SPOTS.map((spot, index) => poseOf(spot, index, { ...AT_REST, hopping: 1, hop }).lift);
  expect(liftsAt(0.5).map(Boolean)).toEqual([false, true, false, false, false]);
  expect(liftsAt(1)).toEqual([0, 0, 0, 0, 0]);
});

test('tall scenery shrinks at the front, and low scenery does not', () => {
  const barn = { x: 0, z: -8, tall: true };
  expect(propScale(barn, 0)).toBe(1);
  expect(propScale(barn, Math.PI)).toBeLessThan(0.4);
  expect(propScale({ ...barn, tall: false }, Math.PI)).toBe(1);
});

test('every scene takes at most 60 draw calls', async () => {
  const course = openCourse();
  for (const { id } of course.lessonsOf('themed')) {
    const { scene } = await course.loadLessonPack(id);
    const { group } = createIsland(await course.readJson(scene.propsKey));
    expect(group.children.length + scene.figures.length).toBeLessThanOrEqual(60);
  }
});
