import { loadStrokes } from '../strokes/loadStrokes.js';
import { ERAS } from './forms.js';
import { pointsByPart } from './geometry/ownership.js';
import { modernShape, traditionalShape } from './shapes.js';
import { AS_WRITTEN, BESIDE_WINGS, apart, inWings, linesOf, scattered, sideBySide } from './staging.js';
import { findParts } from './traditional.js';

/*
 * A plan is a list of stops, each with the figures on stage. A figure's `parts` are the indexes of today's parts
 * that it turns into, which is how it finds its successor at the next stop.
 */

// Stands in `parts` for whatever simplifying dropped.
const DROPPED = -1;
const MOST_LEADS = 3;
const ROOM_FOR_PARTS = 4;

const partsOf = (card) => (card.parts.length ? card.parts : [{ strokes: [...card.strokes.keys()] }]);
const givesMeaning = ({ role }) => role === 'meaning' || role === 'both';
const givesSound = ({ role }) => role === 'sound' || role === 'both';
const posed = (figures, poseOf) =>
  figures.map((figure, i) => ({ ...figure, pose: poseOf(figure.shape, i, figures.length) }));
const written = (figures) => posed(figures, () => AS_WRITTEN);

function toneOf(part, parts) {
  if (givesSound(part)) return 'sound';
  if (!givesMeaning(part)) return 'ink';
  return parts.some(givesSound) || parts.filter(givesMeaning).indexOf(part) % 2 === 0 ? 'meaning' : 'companion';
}

function todaysFigures(card, isColoured) {
  const parts = partsOf(card);
  return parts.map((part, index) => ({
    shape: modernShape(card, part.strokes),
    tone: isColoured ? toneOf(part, parts) : 'ink',
    parts: [index],
  }));
}

// The parts that the traditional form shares with today's, then the rest of it as one figure.
function traditionalFigures(card, today) {
  const strokes = card.traditional && loadStrokes(card.traditional);
  if (!strokes) return [];
  const found = card.made === 'substituted' ? [] : findParts(card, partsOf(card));
  const shared = today.flatMap((figure, i) =>
    found[i] ? [{ ...figure, shape: traditionalShape(found[i].map((index) => strokes[index])), isShared: true }] : [],
  );
  const rest = strokes.filter((_, index) => !found.flat().includes(index));
  const parts = today.flatMap((figure, i) => (found[i] ? [] : figure.parts));
  return rest.length
    ? [...shared, { shape: traditionalShape(rest), tone: 'ink', parts: parts.length ? parts : [DROPPED] }]
    : shared;
}

// Left to right as they are written, which for 辶 is not stroke order.
function readingOrder(card, items, partOf) {
  const leftEdge = (item) =>
    Math.min(...card.parts[partOf(item)].strokes.flatMap((index) => card.strokes[index].median.map(([x]) => x)));
  const isWrapper = (item) => '辶廴'.includes(card.parts[partOf(item)].glyph);
  return items.toSorted((a, b) => (isWrapper(a) || isWrapper(b) ? leftEdge(a) - leftEdge(b) : partOf(a) - partOf(b)));
}

function partsStop(card, figures) {
  const row = readingOrder(card, figures, ({ parts }) => parts[0]);
  const places = apart(row.map(({ shape }) => shape));
  const captions = row.map(({ parts, tone }, i) => ({ part: parts[0], tone, at: places[i].caption.map(Math.round) }));
  return { era: 'parts', figures: posed(row, (_, i) => places[i].pose), captions };
}

// `leads` are the characters or parts whose old forms are shown, side by side if there are several.
function ancientStops(leads, eras, shapeOf) {
  const of = leads.map(({ entry }) => entry.glyph);
  const stops = eras.map((era) => ({
    era,
    of,
    figures: posed(
      leads.map(({ entry, ...figure }) => ({ ...figure, shape: shapeOf(entry, era) })),
      sideBySide,
    ),
  }));
  const pictures = leads.map(({ entry }, i) => ({ entry, points: linesOf(stops[0].figures[i]).flat() }));
  return leads.every(({ entry }) => entry.picture) ? [{ era: 'picture', of, figures: [], pictures }, ...stops] : stops;
}

// Old forms that the traditional character does not descend from wait beside it, and never turn into it.
function traditionalStop(traditional, waiting) {
  const isAwaited = (part) => waiting.some(({ parts }) => parts.includes(part));
  const staying = traditional.map((figure) => ({ ...figure, parts: figure.parts.filter((part) => !isAwaited(part)) }));
  const wings = posed(waiting, inWings).map((figure) => ({ ...figure, isWaiting: true }));
  return {
    era: 'traditional',
    figures: [...posed(staying, () => (wings.length ? BESIDE_WINGS : AS_WRITTEN)), ...wings],
  };
}

// A compound with no picture of its own opens on those of its meaning parts, each where its lines will be.
function partPictures(card, oldest, heirs) {
  if (card.parts.length === 0) return [];
  const points = pointsByPart(
    linesOf(oldest),
    heirs.map(({ shape }) => shape.lines),
  );
  const pictures = heirs.flatMap(({ parts, isShared }, i) => {
    const part = card.parts[parts[0]];
    const isShown = (isShared || !card.traditional) && givesMeaning(part) && part.entry?.picture && points[i].length;
    return isShown ? [{ entry: part.entry, points: points[i], isPart: true }] : [];
  });
  return pictures.length
    ? [{ era: 'picture', of: pictures.map(({ entry }) => entry.glyph), figures: [], pictures }]
    : [];
}

function wholeStory(card, shapeOf) {
  const { entry } = card;
  const teachesSound = card.made === 'phonetic' && card.parts.some(givesSound);
  const showsParts = teachesSound && entry.eras.length + Boolean(card.traditional) < ROOM_FOR_PARTS;
  const today = todaysFigures(card, showsParts);
  const traditional = traditionalFigures(card, today);
  const stops = ancientStops([{ entry, tone: 'ink', parts: [...today.keys(), DROPPED] }], entry.eras, shapeOf);
  const { headword, after } = entry.byEra[entry.eras.at(-1)];
  const isOfTodaysShape = (headword ?? after).endsWith(card.glyph);
  if (traditional.length) stops.push(traditionalStop(traditional, isOfTodaysShape ? stops.at(-1).figures : []));
  if (showsParts) stops.push(partsStop(card, today));
  if (!entry.picture && !card.aid)
    stops.unshift(...partPictures(card, stops[0].figures[0], traditional.length ? traditional : today));
  return [...stops, { era: 'modern', figures: written(today) }];
}

const sharedEras = (leads) => ERAS.filter((era) => leads.every(({ entry }) => entry.eras.includes(era)));

// Every meaning part that can be shown in one era together, else the first, else the sound part.
function chooseLeads(card, today) {
  const known = card.parts
    .map((part, i) => ({ role: part.role, entry: part.entry, tone: today[i].tone, parts: [i] }))
    .filter(({ entry }) => entry);
  const meanings = known.filter(givesMeaning);
  const pictured = meanings.filter(({ entry }) => entry.picture);
  const leads = [pictured, meanings, known.filter(givesSound)].find(({ length }) => length) ?? [];
  const together = leads.length <= MOST_LEADS && sharedEras(leads).length;
  return readingOrder(card, together ? leads : leads.slice(0, 1), ({ parts }) => parts[0]);
}

function partStory(card, shapeOf) {
  const today = todaysFigures(card, true);
  const traditional = traditionalFigures(card, today);
  const leads = chooseLeads(card, today);
  const eras = sharedEras(leads);
  const shownEras = traditional.length ? [eras[0]] : [...new Set([eras[0], eras.at(-1)])];
  const stops = leads.length ? ancientStops(leads, shownEras, shapeOf) : [];
  const isShared = (part) => traditional.some((figure) => figure.isShared && figure.parts.includes(part));
  const keptItsParts = traditional.length === today.length && traditional.every((figure) => figure.isShared);
  if (!traditional.length) stops.push(partsStop(card, today));
  else if (keptItsParts) stops.push(partsStop(card, traditional), traditionalStop(traditional, []));
  else {
    const waiting = stops.at(-1)?.figures.filter(({ parts }) => !isShared(parts[0])) ?? [];
    stops.push(traditionalStop(traditional, waiting), partsStop(card, today));
  }
  return [...stops, { era: 'modern', figures: written(today) }];
}

// With no old form and no telling parts, all that can truly be shown is the traditional form, or the strokes coming together.
function plainStory(card) {
  const today = todaysFigures(card, false);
  const traditional = traditionalFigures(card, today);
  if (traditional.length) return [traditionalStop(traditional, []), { era: 'modern', figures: written(today) }];
  const strokes = card.strokes.map((_, index) => ({ shape: modernShape(card, [index]), tone: 'ink', parts: [index] }));
  return [
    { era: 'strokes', figures: posed(strokes, scattered) },
    { era: 'modern', figures: written(strokes) },
  ];
}

export function planStory(card, shapeOf) {
  if (card.entry) return wholeStory(card, shapeOf);
  const onlySimplifies = card.traditional && card.parts.every(({ role }) => role === 'mark');
  return card.parts.length && !onlySimplifies ? partStory(card, shapeOf) : plainStory(card);
}
