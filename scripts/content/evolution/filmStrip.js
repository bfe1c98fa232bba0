import { actorFrame, inkFrame } from '../../../src/components/evolution/frames.js';
import { GROUNDS } from '../../../src/components/evolution/grounds.js';
import { paintOf, pathsOf } from '../../../src/components/evolution/paint.js';
import { GRID } from '../../../src/learning/polyline.js';

const BETWEEN_STOPS = [0.41, 0.5, 0.59];
const CENTRE = GRID / 2;

const attributesOf = (props) =>
  Object.entries(props)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`)
    .join(' ');
const pathTag = (props) => `<path ${attributesOf(props)}/>`;

function frameAt({ stops, actors, inks }, position, idOf) {
  const stop = stops[position];
  const ground = stop
    ? `<rect width="${GRID}" height="${GRID}" rx="90" fill="${GROUNDS[stop.era].color}" fill-opacity=".6"/>`
    : '';
  const figures = actors.map((actor, index) => {
    const { x, y, scale, opacity, turn } = actorFrame(actor.poses, Boolean(actor.picture), position);
    const transform = `translate(${CENTRE + x} ${CENTRE + y}) rotate(${turn}) scale(${actor.flip ? -scale : scale} ${scale}) translate(${-CENTRE} ${-CENTRE})`;
    return opacity > 0 ? `<use ${attributesOf({ href: `#${idOf(index)}`, opacity, transform })}/>` : '';
  });
  const moving = inks
    .map((ink) => ({ ...paintOf(ink), ...inkFrame(ink, position) }))
    .filter(({ opacity }) => opacity > 0);
  return [ground, ...figures, ...moving.map(pathTag)].join('');
}

// Every stop with three frames on the way to the next, drawn by the player's own frame functions, as one SVG.
export function filmStrip(story, card, { pictureUrl, frameSize }) {
  const idOf = (index) => `film-${card.glyph.codePointAt(0)}-${index}`;
  const cast = story.actors.map((actor, index) =>
    actor.picture
      ? `<image id="${idOf(index)}" href="${pictureUrl(actor.picture)}" width="${GRID}" height="${GRID}"/>`
      : `<g id="${idOf(index)}">${pathsOf(actor, card).map(pathTag).join('')}</g>`,
  );
  const positions = story.stops.flatMap((_, stop) =>
    stop ? [...BETWEEN_STOPS.map((share) => stop - 1 + share), stop] : [0],
  );
  const frames = positions.map(
    (position, index) =>
      `<svg x="${index * GRID}" width="${GRID}" height="${GRID}">${frameAt(story, position, idOf)}</svg>`,
  );
  const size = `width="${frames.length * frameSize}" height="${frameSize}" viewBox="0 0 ${frames.length * GRID} ${GRID}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><defs>${cast.join('')}</defs>${frames.join('')}</svg>`;
}
