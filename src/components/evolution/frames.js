// What a story looks like at a position: 0 is its first stop, 1 its second, and so on.
// The player runs these on the UI thread, and the proof's film strips run them in Node.

// Shares of the way from one stop to the next. The outline gives way to ink, the ink travels, and it settles again.
const INK_IN = [0.1, 0.15];
const OUTLINE_OUT = [0.14, 0.22];
const TRAVEL = [0.18, 0.82];
// Ink that makes room goes early, and what needs that room comes late.
const PACES = { early: [0.16, 0.6], late: [0.36, 0.84] };
const PICTURE_TURN = [0.08, 0.34];
const PICTURE_FADE = [0.3, 0.85];
const ERASE = [0.18, 0.48];
const DRAW = [0.32, 0.8];
const ADD = [0.48, 0.84];
const SPARE_OUT = [0.05, 0.7];
const SOLID_OUT = [0.5, 0.85];

// The first stop is held long enough for a child to tell what the picture is.
export const OPENING_MS = 1100;
const MOVE_MS = 2000;
const CAPTIONS_MS = 800;
const STORY_MS = [6000, 10000];

export function durationOf({ stops }) {
  const reading = stops.some(({ captions }) => captions) ? CAPTIONS_MS : 0;
  return Math.max(STORY_MS[0], Math.min(STORY_MS[1], OPENING_MS + (stops.length - 1) * MOVE_MS + reading));
}

export const moveMsOf = (story) => (durationOf(story) - OPENING_MS) / (story.stops.length - 1);

function ramp(value, span) {
  'worklet';
  return Math.max(0, Math.min(1, (value - span[0]) / (span[1] - span[0])));
}

function eased(value, span) {
  'worklet';
  return (1 - Math.cos(Math.PI * ramp(value, span))) / 2;
}

function blend(from, to, share) {
  'worklet';
  return from + (to - from) * share;
}

// How far the story has travelled from the stop before `index` to it, from 0 to 1.
export function arrivalAt(index, position) {
  'worklet';
  return eased(position - index + 1, TRAVEL);
}

// 1 while the story rests at a stop, falling to 0 as it leaves.
export function restAt(index, position) {
  'worklet';
  return 1 - ramp(Math.abs(position - index), OUTLINE_OUT);
}

export function actorFrame(poses, isPicture, position) {
  'worklet';
  const index = Math.floor(position);
  const [here, next] = [poses[index], poses[index + 1]];
  if (!here && !next) return { x: 0, y: 0, scale: 1, opacity: 0, turn: 0 };
  const [from, to] = [here ?? next, next ?? here];
  const travel = from[3] === 0 ? PACES.late : to[3] < 1 ? PACES.early : TRAVEL;
  const moved = eased(position - index, isPicture ? PICTURE_TURN : travel);
  const faded = isPicture ? eased(position - index, PICTURE_FADE) : moved;
  const presence = here && next ? 1 : restAt(here ? index : index + 1, position);
  return {
    x: blend(from[0], to[0], moved),
    y: blend(from[1], to[1], moved),
    scale: blend(from[2], to[2], moved),
    opacity: blend(from[3], to[3], faded) * presence,
    turn: blend(from[4], to[4], moved),
  };
}

function travelledPath(lines, share) {
  'worklet';
  let path = '';
  for (const line of lines) {
    for (let i = 0; i < line.length; i += 4) {
      const x = Math.round(blend(line[i], line[i + 2], share));
      const y = Math.round(blend(line[i + 1], line[i + 3], share));
      path += `${i ? 'L' : 'M'}${x} ${y}`;
    }
  }
  return path;
}

function spanAt(line, i) {
  'worklet';
  return Math.hypot(line[i] - line[i - 2], line[i + 1] - line[i - 1]) || 1;
}

function writtenPath(lines, share) {
  'worklet';
  let inkLeft = 0;
  for (const line of lines) {
    for (let i = 2; i < line.length; i += 2) inkLeft += spanAt(line, i) * share;
  }
  let path = '';
  for (const line of lines) {
    if (inkLeft > 0) path += `M${line[0]} ${line[1]}`;
    for (let i = 2; i < line.length && inkLeft > 0; i += 2) {
      const reach = Math.min(1, inkLeft / spanAt(line, i));
      path += `L${Math.round(blend(line[i - 2], line[i], reach))} ${Math.round(blend(line[i - 1], line[i + 1], reach))}`;
      inkLeft -= spanAt(line, i);
    }
  }
  return path;
}

export function inkFrame({ move, kind, pace, lines, widths }, position) {
  'worklet';
  const along = position - move;
  const share = eased(along, pace ? PACES[pace] : TRAVEL);
  let opacity = ramp(Math.min(along, 1 - along), INK_IN);
  if (kind === 'melt') opacity *= 1 - ramp(share, SOLID_OUT);
  if (kind === 'swell') opacity *= 1 - ramp(1 - share, SOLID_OUT);
  let path = '';
  if (opacity > 0) {
    if (kind === 'draw') path = writtenPath(lines, ramp(along, DRAW));
    else if (kind === 'add') path = writtenPath(lines, ramp(along, ADD));
    else if (kind === 'erase') path = writtenPath(lines, 1 - ramp(along, ERASE));
    else path = travelledPath(lines, share);
  }
  if (!widths) return { d: path || 'M0 0', opacity };
  // Ink that the next form has no use for thins away early, before it can clot, and pales before it is a hairline.
  const thinned = widths[1] ? 0 : ramp(share, SPARE_OUT);
  const strokeWidth = blend(widths[0], widths[1], widths[1] ? share : thinned);
  opacity *= 1 - thinned * thinned;
  return { d: path || 'M0 0', opacity, strokeWidth };
}
