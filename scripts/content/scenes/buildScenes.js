import { SPOTS } from '../../../src/components/scene/view.js';
import { meshKey } from '../../../src/course/keys.js';
import { arrange } from './arrange.js';
import { pictureMesh } from './pictureMesh.js';
import { drawPoster } from './poster.js';
import { propSchema, settingSchema } from './schemas.js';

const PROPS = 'content/scenes/props.yaml';
const SETTINGS = 'content/scenes/settings.yaml';
const FLOATING = 'content/scenes/floating.yaml';

function buildSettings(build) {
  const propsById = build.readNamed(PROPS, propSchema, 'id');
  return [...build.readNamed(SETTINGS, settingSchema, 'topic').values()].map((entry) => {
    const known = entry.props.filter(
      ({ head }, index) =>
        propsById.has(head) || build.report(build.at(entry, 'props', index), `no prop "${head}" in ${PROPS}`),
    );
    const props = arrange({ ...entry, props: known }, (id) => propsById.get(id).blocks);
    const { topic, sky, motif } = entry;
    return {
      topic,
      sky,
      motif,
      propsKey: build.emit(`scenes/${topic}.json`, props),
      posterKey: build.emit(`scenes/${topic}.svg`, build.cached('scenes', props, () => drawPoster(props))),
    };
  });
}

// What floats takes the back row.
function figuresOf(build, cards, floating) {
  return cards
    .filter(({ picture }) => build.pictureBody(picture))
    .map(({ glyph, picture }) => {
      const body = build.pictureBody(picture);
      const { mesh, foot, height } = build.cached('scenes', body, () => pictureMesh(body));
      build.emit(meshKey(picture), mesh);
      return { glyph, picture, foot, height, floats: floating.includes(picture) };
    })
    .sort((a, b) => b.floats - a.floats)
    .map((figure, index) => ({ ...figure, ...SPOTS[index] }));
}

export function buildScenes(build) {
  const packs = build.packs.filter(({ lesson }) => lesson.mode === 'themed');
  const settings = buildSettings(build);
  const floating = build.readList(FLOATING);
  floating.forEach((picture, index) => build.usePicture(picture, build.at(floating, index)));
  for (const pack of packs) {
    const { lesson, cards } = pack;
    const setting = settings.find(({ topic }) => topic === lesson.topic);
    if (!setting) {
      build.report(build.at(lesson, 'topic'), `no setting for the topic "${lesson.topic}" in ${SETTINGS}`);
      continue;
    }
    const figures = figuresOf(build, cards, floating);
    pack.scene = { ...setting, figures };
    lesson.mediaKeys.push(setting.propsKey, setting.posterKey, ...figures.map(({ picture }) => meshKey(picture)));
  }
}
