import { fitPicture } from './fitPicture.js';
import { boxOf } from './geometry/lines.js';
import { morphInks, penInk } from './morph.js';
import { planStory } from './planStory.js';

const GHOST = 0.26;
const WAITING = 0.7;

const poseOf = ([x, y, scale], opacity = 1, turn = 0) => [
  Math.round(x),
  Math.round(y),
  Number(scale.toFixed(3)),
  opacity,
  turn,
];

const offstage = ({ pose: [x, y, scale], entrance: [dx, dy] }) => poseOf([x + dx, y + dy, scale], 0);

// Ink moves out of the way before a pen writes beside it, and waits until what is rubbed out has gone.
function paceAmong(inks) {
  const [adds, erases] = ['add', 'erase'].map((pen) => inks.some(({ kind }) => kind === pen));
  if (adds !== erases) return adds ? 'early' : 'late';
}

function pictureActors(stops) {
  const pictures = (stops[0].pictures ?? []).toSorted((a, b) => boxOf([a.points]).x - boxOf([b.points]).x);
  return pictures.map((shown, index) => {
    const { picture, flip, turn } = shown.entry;
    const { alone, under } = fitPicture(shown, index, pictures.length);
    const poses = [poseOf(alone), poseOf(under, GHOST, turn)];
    return { picture, flip, poses: stops.map((_, stop) => poses[stop] ?? null) };
  });
}

// The story that the player shows: see docs/evolution.md for its fields.
export default function compileStory(card) {
  const stops = planStory(card);
  const actors = new Map();
  stops.forEach(({ figures }, index) => {
    for (const { shape, tone, pose, isWaiting } of figures) {
      if (!actors.has(shape)) actors.set(shape, { ...shape.look, tone, poses: stops.map(() => null) });
      actors.get(shape).poses[index] = poseOf(pose, isWaiting ? WAITING : 1);
    }
  });

  const inks = stops.slice(1).flatMap(({ figures, era }, move) => {
    const before = stops[move];
    // A substitute takes the old character's place: it does not grow out of it.
    const heirsOf = (source) =>
      source.isReplaced ? [] : figures.filter(({ parts }) => parts.some((part) => source.parts.includes(part)));
    const changes = before.figures.flatMap((source) => {
      const heirs = heirsOf(source);
      if (!heirs.length) return [penInk('erase', source)];
      return heirs[0].shape === source.shape ? [] : morphInks(source, heirs);
    });
    const pen = before.figures.length ? 'add' : 'draw';
    for (const newcomer of figures.filter((figure) => !before.figures.flatMap(heirsOf).includes(figure))) {
      if (era === 'parts') actors.get(newcomer.shape).poses[move] = offstage(newcomer);
      else changes.push(penInk(pen, newcomer));
    }
    return changes.map((ink) => ({ move, pace: paceAmong(changes), ...ink }));
  });

  return {
    stops: stops.map(({ era, of = [card.glyph], captions }) => ({ era, of: [...new Set(of)], captions })),
    actors: [...pictureActors(stops), ...actors.values()],
    inks,
  };
}
