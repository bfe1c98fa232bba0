import { SPOTS } from '../../../src/components/scene/view.js';
import { meshKey } from '../../../src/course/keys.js';
import { arrange } from './arrange.js';
import { propSchema, settingSchema } from './schemas.js';

const PROPS = 'content/scenes/props.yaml';
const SETTINGS = 'content/scenes/settings.yaml';
const FLOATING = 'content/scenes/floating.yaml';

async function buildSettings(build) {
  const propsById = build.readNamed(PROPS, propSchema, 'id');
  const entries = [...build.readNamed(SETTINGS, settingSchema, 'topic').values()];
  const islands = entries.map((entry) => {
    const known = entry.props.filter(
      ({ head }, index) =>
        propsById.has(head) || build.report(build.at(entry, 'props', index), `no prop "${head}" in ${PROPS}`),
    );
    return arrange({ ...entry, props: known }, (id) => propsById.get(id).blocks);
  });
  const posters = await build.mapInWorkers('scenes/poster', islands);
  return entries.map(({ topic, sky, motif }, index) => ({
    topic,
    sky,
    motif,
    propsKey: build.emit(`scenes/${topic}.json`, islands[index]),
    posterKey: build.emit(`scenes/${topic}.svg`, posters[index]),
  }));
}

// Ships a mesh for each picture, and gives its size by the picture's name.
async function buildMeshes(build, cards) {
  const pictures = cards.flatMap(({ picture }) => picture ?? []);
  const meshes = await build.mapInWorkers('scenes/pictureMesh', pictures.map(build.pictureBody));
  return new Map(
    meshes.map(({ mesh, ...size }, index) => {
      build.emit(meshKey(pictures[index]), mesh);
      return [pictures[index], size];
    }),
  );
}

// What floats takes the back row.
function figuresOf(cards, sizes, floating) {
  return cards
    .filter(({ picture }) => picture)
    .map(({ glyph, picture }) => ({ glyph, picture, ...sizes.get(picture), floats: floating.includes(picture) }))
    .sort((a, b) => b.floats - a.floats)
    .map((figure, index) => ({ ...figure, ...SPOTS[index] }));
}

export async function buildScenes(build) {
  const packs = build.packs.filter(({ lesson }) => lesson.mode === 'themed');
  const settings = await buildSettings(build);
  const sizes = await buildMeshes(
    build,
    packs.flatMap(({ cards }) => cards),
  );
  const floating = build.readList(FLOATING);
  floating.forEach((picture, index) => build.usePicture(picture, build.at(floating, index)));
  for (const pack of packs) {
    const { lesson, cards } = pack;
    const setting = settings.find(({ topic }) => topic === lesson.topic);
    if (!setting) {
      build.report(build.at(lesson, 'topic'), `no setting for the topic "${lesson.topic}" in ${SETTINGS}`);
      continue;
    }
    const figures = figuresOf(cards, sizes, floating);
    pack.scene = { ...setting, figures };
    lesson.mediaKeys.push(setting.propsKey, setting.posterKey, ...figures.map(({ picture }) => meshKey(picture)));
  }
}
