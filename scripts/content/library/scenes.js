import { basename } from 'node:path';
import { pictureKey } from '../../../src/course/keys.js';
import { BACKDROP_WORDS, drawBackdrop, fullPicture } from './backdrops.js';
import { drawFigure, FIGURE_WORDS, PEOPLE } from './figures.js';

const FOLDER = 'assets/scenes';
const MOST_THINGS = 12;
const WHOLE_PICTURE = [50, 100, 100];
const PLACED = /^(\S+) (-?\d+) (-?\d+) ([1-9]\d*)( .*)?$/;
const TURN = / turn (-?\d+)/;

const isInSight = (x, y, size) => Math.abs(x - 50) < 50 + size / 2 && y > 0 && y - size < 100;

// Turns `meadow night, rabbit 30 90 35 flip` into layers of [picture, x, y, size, flipped, degrees], back to front.
export function openScenes(build) {
  const places = build.list(`${FOLDER}/backdrops`, ['.svg']).map((file) => basename(file, '.svg'));
  const part = (name) => build.readDrawing(`${FOLDER}/${name}.svg`);

  function choose(words, choices, subject, at) {
    const known = Object.values(choices).flat();
    for (const word of words.filter((word) => !known.includes(word))) {
      build.report(at, `"${word}" means nothing after ${subject}; use ${known.join(', ')}`);
    }
    return Object.fromEntries(
      Object.entries(choices).map(([name, list]) => {
        const [chosen = list[0], rival] = words.filter((word) => list.includes(word));
        if (rival) build.report(at, `${subject} cannot be both "${chosen}" and "${rival}"`);
        return [name, chosen];
      }),
    );
  }

  function compose(words, draw) {
    const name = `scenes/${words.join('-')}`;
    if (!build.media.has(pictureKey(name))) build.emit(pictureKey(name), draw());
    return name;
  }

  function readSetting(setting, at) {
    const [place, ...words] = setting.split(' ');
    if (!places.includes(place)) {
      build.report(at, `no backdrop "${place}"; start the scene with one of ${places.join(', ')}`);
      return [];
    }
    const { sky, season, weather } = choose(words, BACKDROP_WORDS, place, at);
    const names = [compose([place, sky, season], () => drawBackdrop(part, place, { sky, season }))];
    if (weather !== 'clear') names.push(compose([weather], () => fullPicture(part(`weather/${weather}`))));
    return names.map((name) => [name, ...WHOLE_PICTURE]);
  }

  function readThing(thing, at) {
    const [, name, x, y, size, rest = ''] = thing.match(PLACED) ?? [];
    if (!name) return build.report(at, `write "${thing}" as a picture, then x, y and size, such as "cat 30 90 35"`);
    if (!isInSight(Number(x), Number(y), Number(size)))
      build.report(at, `"${thing}" lies outside the square of 0 to 100`);
    const isPerson = Object.hasOwn(PEOPLE, name);
    const words = rest.replace(TURN, '').split(' ').filter(Boolean);
    const { side, ...look } = choose(words, { ...(isPerson && FIGURE_WORDS), side: ['as-drawn', 'flip'] }, name, at);
    if (!isPerson && !build.usePicture(name, at)) return;

    const picture = isPerson ? compose([name, ...Object.values(look)], () => drawFigure(part, name, look)) : name;
    const pose = [Number(side === 'flip'), Number(rest.match(TURN)?.[1] ?? 0)];
    return [picture, ...[x, y, size].map(Number), ...(pose.some(Boolean) ? pose : [])];
  }

  return function readScene(written, at) {
    const [setting = '', ...things] = written
      .normalize('NFKC')
      .toLowerCase()
      .split(/[,、]/)
      .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
      .filter(Boolean);
    if (things.length > MOST_THINGS) build.report(at, `a scene holds at most ${MOST_THINGS} things`);
    const [backdrop, weather] = readSetting(setting, at);
    return [backdrop, ...things.map((thing) => readThing(thing, at)), weather].filter(Boolean);
  };
}
