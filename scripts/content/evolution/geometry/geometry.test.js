import { distance, lengthOf } from '../../../../src/learning/polyline.js';
import { centreLines } from './centreLines.js';
import { flare } from './flare.js';
import { boxOf, flattenPath, simplify, spread, spreadEvery } from './lines.js';
import { matchLines } from './matchLines.js';
import { dealOut } from './ownership.js';
import { warpOnto } from './warp.js';

const drawn = (path) => flattenPath(path).map((line) => spreadEvery(line, 10));
const farthestFrom = (lines, points) =>
  Math.max(...points.map((point) => Math.min(...lines.flat().map((other) => distance(point, other)))));
const pointsOf = (travels) => travels.flatMap(({ points }) => points);

describe('lines', () => {
  test('curves are flattened through their true middles', () => {
    const [quadratic, cubic] = flattenPath('M0 0Q50 100 100 0M0 0C0 80 100 80 100 0');
    expect([quadratic[4], cubic[4]]).toEqual(flattenPath('M50 50L50 60')[0]);
  });

  test('points are spread evenly round a corner, and simplified back to it', () => {
    const [corner] = flattenPath('M0 0H20V20');
    expect(spread(corner, 5)).toEqual(flattenPath('M0 0H10H20V10V20')[0]);
    expect(simplify(spread(corner, 5), 1)).toEqual(corner);
  });

  test('a flared stroke is widest near its end and lifts to a point', () => {
    const outline = flare(flattenPath('M0 0H700')[0], 40);
    const halfWidthAt = (x) => Math.abs(outline.find((point) => point[0] >= x - 1)[1]);
    expect(halfWidthAt(575)).toBeGreaterThan(1.8 * halfWidthAt(100));
    expect(halfWidthAt(700)).toBeLessThan(5);
  });
});

describe('centre lines', () => {
  test('a cross is two whole strokes, running down and to the right', () => {
    const lines = centreLines('M480 200H540V480H820V540H540V820H480V540H200V480H480Z');
    expect(lines).toHaveLength(2);
    const [down, across] = lines;
    expect(down.at(-1)[1] - down[0][1]).toBeGreaterThan(500);
    expect(across.at(-1)[0] - across[0][0]).toBeGreaterThan(500);
    expect(Math.abs(across[5][2] - 30)).toBeLessThan(6);
  });

  test('a ring keeps the dot inside it', () => {
    const [ring, dot] = centreLines('M200 200H800V800H200ZM250 250V750H750V250ZM470 470H530V530H470Z');
    expect(lengthOf(ring)).toBeGreaterThan(2000);
    expect(distance(dot[0], [500, 500])).toBeLessThan(20);
  });
});

describe('matching', () => {
  const field = drawn('M200 200H800V800H200ZM500 200V800M200 500H800');
  const leaningField = drawn('M350 300L700 260L660 700L300 740ZM525 280L480 720M325 520L680 480');

  test('a warp lays a leaning form over an upright one', () => {
    expect(farthestFrom(field, warpOnto(leaningField, field).flat())).toBeLessThan(40);
  });

  test('ink starts on the old form and covers the new one', () => {
    const points = pointsOf(matchLines(leaningField, field));
    expect(farthestFrom(leaningField, points)).toBeLessThan(25);
    expect(farthestFrom([points.map((point) => point.slice(2))], field.flat())).toBeLessThan(25);
  });

  test('lines drawn backwards and in another order do not cross over', () => {
    const points = pointsOf(matchLines(drawn('M800 700H200M800 300H200'), drawn('M200 320H800M200 680H800')));
    expect(Math.max(...points.map((point) => distance(point, point.slice(2))))).toBeLessThan(60);
  });

  test('a line that the new form has no use for is spare', () => {
    const travels = matchLines(drawn('M200 200H800V800H200ZM400 500H600'), drawn('M200 200H800V800H200Z'));
    const spare = boxOf([pointsOf(travels.filter(({ isSpare }) => isSpare))]);
    expect(distance([spare.x, spare.y], [500, 500])).toBeLessThan(30);
  });

  test('an old form is dealt out to the parts on its own sides', () => {
    const [tree, mouth] = [drawn('M300 150V850M150 400H420'), drawn('M600 350H850V650H600Z')];
    const parts = [drawn('M280 100V900M120 350H440'), drawn('M560 300H900V700H560Z')];
    expect(dealOut([...mouth, ...tree], parts)).toEqual([tree, mouth]);
  });
});
