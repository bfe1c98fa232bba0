import { ANCIENT_ERAS } from '../../../src/components/evolution/story.js';
import { ancientShape, modernShape, traditionalShape } from './shapes.js';
import { AS_WRITTEN, BESIDE_WINGS, apart, inWings, linesOf, sideBySide } from './staging.js';
import { findParts, strokesOf } from './traditional.js';

/*
 * A plan is a list of stops, each with the figures on stage. A figure's `parts` are the indexes of today's parts
 * that it turns into, which is how it finds its successor at the next stop.
 */

// Stands in `parts` for whatever simplifying dropped.
export const DROPPED = -1;

const partsOf = (card) => (card.parts.length ? card.parts : [{ strokes: [...card.strokes.keys()] }]);
export const givesMeaning = ({ role }) => role === 'meaning' || role === 'both';
export const givesSound = ({ role }) => role === 'sound' || role === 'both';
const posed = (figures, poseOf) =>
  figures.map((figure, i) => ({ ...figure, pose: poseOf(figure.shape, i, figures.length) }));
export const written = (figures) => posed(figures, () => AS_WRITTEN);

function toneOf(part, parts) {
  if (givesSound(part)) return 'sound';
  if (!givesMeaning(part)) return 'ink';
  return parts.some(givesSound) || parts.filter(givesMeaning).indexOf(part) % 2 === 0 ? 'meaning' : 'companion';
}

export function todaysFigures(card, isColoured) {
  const parts = partsOf(card);
  return parts.map((part, index) => ({
    shape: modernShape(card, part.strokes),
    tone: isColoured ? toneOf(part, parts) : 'ink',
    parts: [index],
  }));
}

// The 丁 of 灯 was put in place of 登, where the 娄 of 楼 is 婁 written quickly.
function areSwappedIn(parts, oldStrokes) {
  const shareLeft = parts.flatMap(({ strokes }) => strokes).length / oldStrokes.length;
  return parts.every(({ glyph, isTaught }) => glyph && shareLeft < (isTaught ? 1 : 0.5));
}

// The parts that the traditional form shares with today's, then the rest of it as one figure.
export function traditionalFigures(card, today) {
  const strokes = card.traditional && strokesOf(card.traditional);
  if (!strokes) return [];
  const isSubstitute = card.made === 'substituted';
  const found = isSubstitute ? [] : findParts(card, partsOf(card));
  const shared = today.flatMap((figure, i) =>
    found[i] ? [{ ...figure, shape: traditionalShape(found[i].map((index) => strokes[index])), isShared: true }] : [],
  );
  const rest = strokes.filter((_, index) => !found.flat().includes(index));
  const parts = today.flatMap((figure, i) => (found[i] ? [] : figure.parts));
  const newParts = parts.map((part) => partsOf(card)[part]);
  const isReplaced = isSubstitute || areSwappedIn(newParts, rest);
  return rest.length
    ? [...shared, { shape: traditionalShape(rest), tone: 'ink', parts: parts.length ? parts : [DROPPED], isReplaced }]
    : shared;
}

// Left to right as they are written, which for 辶 is not stroke order.
export function readingOrder(card, items, partOf) {
  const leftEdge = (item) =>
    Math.min(...card.parts[partOf(item)].strokes.flatMap((index) => card.strokes[index].median.map(([x]) => x)));
  const isWrapper = (item) => '辶廴'.includes(card.parts[partOf(item)].glyph);
  return items.toSorted((a, b) => (isWrapper(a) || isWrapper(b) ? leftEdge(a) - leftEdge(b) : partOf(a) - partOf(b)));
}

export function partsStop(card, figures) {
  const row = readingOrder(card, figures, ({ parts }) => parts[0]);
  const places = apart(row.map(({ shape }) => shape));
  const captions = row.map(({ parts, tone }, i) => ({ part: parts[0], tone, at: places[i].caption.map(Math.round) }));
  return { era: 'parts', figures: row.map((figure, i) => ({ ...figure, ...places[i] })), captions };
}

export const pictureStops = (pictures) =>
  pictures.length ? [{ era: 'picture', of: pictures.map(({ entry }) => entry.glyph), figures: [], pictures }] : [];

// `leads` are the characters or parts whose old forms are shown, side by side if there are several.
export function ancientStops(leads, eras) {
  const of = leads.map(({ entry }) => entry.glyph);
  const stops = eras.map((era, i) => {
    // What happened in an era that the story leaves out happens on the way to the next one shown.
    const passed = ANCIENT_ERAS.slice(ANCIENT_ERAS.indexOf(era), eras[i + 1] && ANCIENT_ERAS.indexOf(eras[i + 1]));
    const timesIn = (list) => passed.filter((one) => list.includes(one)).length;
    const figures = leads.map(({ entry, ...figure }) => ({
      ...figure,
      shape: ancientShape(entry.byEra[era]),
      isMirrored: timesIn(entry.mirrored) % 2 === 1,
      isLying: timesIn(entry.lying) > 0,
      isReplaced: timesIn(entry.replaced) > 0,
    }));
    return { era, of, figures: posed(figures, sideBySide) };
  });
  const pictures = leads.map(({ entry }, i) => {
    const isPictured = (_, index) => entry.pictureLines?.includes(index + 1) ?? true;
    return { entry, points: linesOf(stops[0].figures[i]).filter(isPictured).flat() };
  });
  return leads.every(({ entry }) => entry.picture) ? [...pictureStops(pictures), ...stops] : stops;
}

// Old forms that the traditional character does not descend from wait beside it, and never turn into it.
export function traditionalStop(traditional, waiting) {
  const isAwaited = (part) => waiting.some(({ parts }) => parts.includes(part));
  const staying = traditional.map((figure) => ({ ...figure, parts: figure.parts.filter((part) => !isAwaited(part)) }));
  const wings = posed(waiting, inWings).map((figure) => ({ ...figure, isWaiting: true }));
  return {
    era: 'traditional',
    figures: [...posed(staying, () => (wings.length ? BESIDE_WINGS : AS_WRITTEN)), ...wings],
  };
}
