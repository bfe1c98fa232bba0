import { ANCIENT_ERAS } from '../../../src/components/evolution/story.js';
import { mirror } from './geometry/lines.js';
import { pointsByPart } from './geometry/ownership.js';
import { modernShape } from './shapes.js';
import { linesOf, scattered } from './staging.js';
import {
  DROPPED,
  ancientStops,
  givesMeaning,
  givesSound,
  partsStop,
  pictureStops,
  readingOrder,
  todaysFigures,
  traditionalFigures,
  traditionalStop,
  written,
} from './stops.js';

const MOST_LEADS = 3;
const ROOM_FOR_PARTS = 4;

// A compound with no picture of its own opens on those of its meaning parts, each where its lines will be.
function partPictures(card, oldest, heirs) {
  if (card.parts.length === 0) return [];
  const asToday = card.entry.mirrored.length % 2 ? mirror : (lines) => lines;
  const points = asToday(
    pointsByPart(
      asToday(linesOf(oldest)),
      heirs.map(({ shape }) => shape.lines),
    ),
  );
  const pictures = heirs.flatMap(({ parts, isShared }, i) => {
    const part = card.parts[parts[0]];
    const isShown = (isShared || !card.traditional) && givesMeaning(part) && part.entry?.picture && points[i].length;
    return isShown ? [{ entry: part.entry, points: points[i], isPart: true }] : [];
  });
  return pictureStops(pictures);
}

function wholeStory(card) {
  const { entry } = card;
  const teachesSound = card.made === 'phonetic' && card.parts.some(givesSound);
  const showsParts = teachesSound && entry.eras.length + Boolean(card.traditional) < ROOM_FOR_PARTS;
  const today = todaysFigures(card, showsParts);
  const traditional = traditionalFigures(card, today);
  const stops = ancientStops([{ entry, tone: 'ink', parts: [...today.keys(), DROPPED] }], entry.eras);
  const { headword, after } = entry.byEra[entry.eras.at(-1)];
  const isOfTodaysShape = (headword ?? after).endsWith(card.glyph);
  if (traditional.length) stops.push(traditionalStop(traditional, isOfTodaysShape ? stops.at(-1).figures : []));
  if (showsParts) stops.push(partsStop(card, today));
  if (!entry.picture && entry.partPictures && !card.aid)
    stops.unshift(...partPictures(card, stops[0].figures[0], traditional.length ? traditional : today));
  return [...stops, { era: 'modern', figures: written(today) }];
}

// Side forms such as 氵 come from the seal, not from the whole character's clerical form.
const PART_ERAS = ANCIENT_ERAS.filter((era) => era !== 'clerical');
const sharedEras = (leads) => PART_ERAS.filter((era) => leads.every(({ entry }) => entry.eras.includes(era)));

// Every meaning part that can be shown in one era together, else the first. Failing that, a part that gave a borrowed
// character its first meaning, or the sound part, whose picture would mislead.
function chooseLeads(card, today, isOriginal) {
  const known = card.parts
    .map((part, i) => ({ role: part.role, entry: part.entry, tone: today[i].tone, parts: [i] }))
    .filter(({ entry }) => entry?.eras.length);
  const meanings = known.filter(givesMeaning);
  const pictured = meanings.filter(({ entry }) => entry.picture);
  const former = known.filter(({ role, parts }) => card.made === 'borrowed' && role === 'mark' && isOriginal(parts[0]));
  const sounds = known.filter(givesSound).map((lead) => ({ ...lead, entry: { ...lead.entry, picture: null } }));
  const leads = [pictured, meanings, former, sounds].find(({ length }) => length) ?? [];
  const together = leads.length <= MOST_LEADS && sharedEras(leads).length;
  return readingOrder(card, together ? leads : leads.slice(0, 1), ({ parts }) => parts[0]);
}

function partStory(card) {
  const today = todaysFigures(card, true);
  const traditional = traditionalFigures(card, today);
  const isShared = (part) => traditional.some((figure) => figure.isShared && figure.parts.includes(part));
  const isOriginal = (part) => (traditional.length ? isShared(part) : card.parts.some(givesSound));
  // A part that the traditional form lacks waits on its left, which the 月 of 阴 could not reach without crossing 阝.
  const wouldCross = ({ parts }, i, all) => !isShared(parts[0]) && i > 0 && isShared(all[i - 1].parts[0]);
  const leads = chooseLeads(card, today, isOriginal).filter((...lead) => !wouldCross(...lead));
  const eras = sharedEras(leads);
  const stops = leads.length ? ancientStops(leads, [...new Set([eras[0], eras.at(-1)])]) : [];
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
  if (traditional.length) {
    const stops = [traditionalStop(traditional, []), { era: 'modern', figures: written(today) }];
    const pictures = card.entry ? [{ entry: card.entry, points: stops[0].figures.flatMap(linesOf).flat() }] : [];
    return [...pictureStops(pictures), ...stops];
  }
  const strokes = card.strokes.map((_, index) => ({ shape: modernShape(card, [index]), tone: 'ink', parts: [index] }));
  return [
    { era: 'strokes', figures: strokes.map((figure) => ({ ...figure, pose: scattered(figure.shape) })) },
    { era: 'modern', figures: written(strokes) },
  ];
}

export function planStory(card) {
  if (card.entry?.eras.length) return wholeStory(card);
  const onlySimplifies =
    card.traditional && card.made !== 'borrowed' && card.parts.every(({ role }) => role === 'mark');
  return card.parts.length && !onlySimplifies ? partStory(card) : plainStory(card);
}
