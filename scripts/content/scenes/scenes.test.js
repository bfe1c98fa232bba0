import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { MESH_GRID, unpackNumbers, unpackPoints } from '../../../src/components/scene/meshFormat.js';
import { meshKey, pictureKey } from '../../../src/course/keys.js';
import { openCourse } from '../openCourse.js';
import { MEDIA } from '../paths.js';
import { createTestBuild } from '../testing/createTestBuild.js';
import { buildScenes } from './buildScenes.js';

const course = openCourse();
const themed = course.lessonsOf('themed');
const readMedia = (key) => readFileSync(`${MEDIA}/${key}`, 'utf8');
const keysOf = ({ propsKey, posterKey, figures }) => [
  propsKey,
  posterKey,
  ...figures.map(({ picture }) => meshKey(picture)),
];
let packs;
beforeAll(async () => {
  packs = await Promise.all(themed.map(({ id }) => course.loadLessonPack(id)));
});

test('themed lessons teach 300 different characters, and no topic twice running', () => {
  expect(new Set(themed.flatMap(({ characterIds }) => characterIds)).size).toBe(300);
  expect(themed.filter(({ topic }, index) => topic === themed[index - 1]?.topic)).toEqual([]);
});

test('each of at least twelve topics has a setting of its own', () => {
  const topics = new Set(themed.map(({ topic }) => topic));
  expect(topics.size).toBeGreaterThanOrEqual(12);
  expect(new Set(packs.map(({ scene }) => readMedia(scene.posterKey))).size).toBe(topics.size);
});

test('a scene holds its five characters and is downloaded with its lesson, within 1.5 MB for all', () => {
  for (const { scene, lesson } of packs) {
    expect(scene.figures.map(({ glyph }) => glyph).sort()).toEqual([...lesson.characterIds].sort());
    expect(lesson.mediaKeys).toEqual(expect.arrayContaining(keysOf(scene)));
  }
  const everyKey = new Set(packs.flatMap(({ scene }) => keysOf(scene)));
  expect([...everyKey].map(readMedia).join('').length).toBeLessThanOrEqual(1_500_000);
});

test('every mesh looks like its picture', () => {
  const pixelsOf = (svg) =>
    new Resvg(svg, {
      fitTo: { mode: 'width', value: 68 },
      background: 'gray',
      font: { loadSystemFonts: false },
    }).render().pixels;

  function drawLayer({ color, points, triangles }) {
    const corners = unpackPoints(points);
    const path = unpackNumbers(triangles).map((corner, index) => `${index % 3 ? 'L' : 'M'}${corners[corner]}`);
    return `<path fill="${color}" d="${path.join('')}"/>`;
  }

  function shareThatDiffers(picture) {
    const layers = JSON.parse(readMedia(meshKey(picture)))
      .layers.map(drawLayer)
      .join('');
    const drawn = pixelsOf(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MESH_GRID} ${MESH_GRID}">${layers}</svg>`,
    );
    const wanted = pixelsOf(readMedia(pictureKey(picture)));
    return drawn.filter((value, index) => Math.abs(value - wanted[index]) > 64).length / drawn.length;
  }

  const pictures = new Set(packs.flatMap(({ cards }) => cards.map(({ picture }) => picture)));
  expect([...pictures].filter((picture) => shareThatDiffers(picture) > 0.02)).toEqual([]);
});

const root = mkdtempSync(join(tmpdir(), 'ziya-scenes-'));
cpSync('assets/pictures', join(root, 'assets/pictures'), { recursive: true });
afterAll(() => rmSync(root, { recursive: true }));

test.each([
  ['props', /cone paint 8/, 'cone puce 8', 'no colour "puce"'],
  ['props', /cone paint 8/, 'cone paint wide', 'expected a number'],
  ['props', /cone paint 8/, 'cone paint 0', 'expected a size above 0'],
  ['props', /cone paint 8/, 'blob paint 8', 'no shape "blob"'],
  ['settings', /pine at/, 'palace at', 'no prop "palace"'],
  ['settings', /round 10/, 'round 1000', 'at most 36'],
  ['settings', /topic: farm/, 'topic: nature', 'the topic nature is already used'],
  ['floating', /- kite/, '- kyte', 'no picture "kyte"'],
])('a mistake in %s.yaml is named with its line: %s as "%s"', async (name, right, wrong, cause) => {
  const file = `content/scenes/${name}.yaml`;
  const text = readFileSync(file, 'utf8');
  for (const path of ['content/scenes', 'content/readings.yaml']) cpSync(path, join(root, path), { recursive: true });
  writeFileSync(join(root, file), text.replace(right, wrong));
  const build = createTestBuild(root);
  await buildScenes(build);

  const [problem] = build.problems;
  expect(problem).toContain(`${file}:${text.split('\n').findIndex((line) => right.test(line)) + 1}:`);
  expect(problem).toContain(cause);
});
