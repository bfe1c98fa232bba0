import { gzipSync } from 'node:zlib';
import { actorFrame, durationOf, inkFrame } from '../../../src/components/evolution/frames.js';
import { pathsOf } from '../../../src/components/evolution/paint.js';
import { ANCIENT_ERAS, formsShown } from '../../../src/components/evolution/story.js';
import { pictureKey } from '../../../src/course/keys.js';
import { GRID } from '../../../src/learning/polyline.js';
import { openCourse } from '../openCourse.js';
import { filmStrip } from './filmStrip.js';

let all;
beforeAll(async () => {
  const course = openCourse();
  const cards = await course.loadCards(course.characters.map(({ id }) => id));
  all = await Promise.all(cards.map(async (card) => ({ card, story: await course.loadEvolution(card.id) })));
});

const find = (glyph) => all.find(({ card }) => card.glyph === glyph);
const glyphsWhere = (isSo) => all.filter(isSo).map(({ card }) => card.glyph);
const told = (glyph) => formsShown(find(glyph).story).map(({ era, of }) => `${era} ${of}`);
const ancientForms = ({ story }) => formsShown(story).filter(({ era }) => ANCIENT_ERAS.includes(era));
const ownForms = (one) => ancientForms(one).filter(({ of }) => of === one.card.glyph);
const inksAt = ({ inks }, position) => inks.map((ink) => inkFrame(ink, position)).filter(({ opacity }) => opacity > 0);
const actorsAt = ({ actors }, position) =>
  actors
    .map((actor) => ({ actor, ...actorFrame(actor.poses, Boolean(actor.picture), position) }))
    .filter(({ opacity }) => opacity > 0);

function inksLeaving(glyph, era) {
  const { stops, inks } = find(glyph).story;
  return inks.filter(({ move }) => stops[move].era === era);
}
const kindsLeaving = (glyph, era) => [...new Set(inksLeaving(glyph, era).map(({ kind }) => kind))].sort();

describe('every story', () => {
  test('ends on exactly the strokes that Write uses, all in one place', () => {
    expect(all).toHaveLength(1440);
    const endsWrongly = ({ card, story }) => {
      const last = story.stops.length - 1;
      const shown = actorsAt(story, last);
      const drawn = shown.flatMap(({ actor }) => pathsOf(actor, card).map(({ d }) => d));
      const written = card.strokes.map(({ path }) => path);
      const poses = new Set(shown.map(({ x, y, scale, turn }) => [x, y, scale, turn].join()));
      const isSettled = shown.every(({ opacity }) => opacity === 1) && inksAt(story, last).length === 0;
      return drawn.sort().join() !== written.sort().join() || poses.size !== 1 || !isSettled;
    };
    expect(glyphsWhere(endsWrongly)).toEqual([]);
  });

  test('moves between each pair of stops, and keeps its ink on the stage', () => {
    const sceneAt = (story, position) =>
      [
        ...inksAt(story, position).map(({ d }) => d),
        ...actorsAt(story, position).map(({ x, y, scale }) => [x, y, scale].join()),
      ].join();
    const isBroken = ({ story }) =>
      story.stops.slice(1).some((_, move) => {
        const [early, late] = [sceneAt(story, move + 0.4), sceneAt(story, move + 0.6)];
        return early === late || /NaN|undefined/.test(early + late);
      });
    const strays = ({ story }) =>
      story.inks.some(({ lines }) => lines.flat().some((value) => !(value > 0 && value < GRID)));
    expect(glyphsWhere(isBroken)).toEqual([]);
    expect(glyphsWhere(strays)).toEqual([]);
  });

  test('lasts 6 to 10 seconds, in stops that fit a small phone', () => {
    const isOff = ({ story }) => durationOf(story) < 6000 || durationOf(story) > 10_000;
    expect(glyphsWhere(isOff)).toEqual([]);
    expect(glyphsWhere(({ story }) => story.stops.length < 2 || story.stops.length > 7)).toEqual([]);
  });

  test('has its pictures among the media of its card', () => {
    const lacksOne = ({ card, story }) =>
      story.actors.some(({ picture }) => picture && !card.mediaKeys.includes(pictureKey(picture)));
    expect(glyphsWhere(lacksOne)).toEqual([]);
  });

  test('has an origin note of its own, whichever character it names', () => {
    expect(new Set(all.map(({ card }) => card.origin.replaceAll(card.glyph, ''))).size).toBe(1440);
  });

  test('takes at most 4 KB gzipped on average', () => {
    const bytes = all.reduce((total, { story }) => total + gzipSync(JSON.stringify(story)).length, 0);
    expect(bytes / all.length).toBeLessThanOrEqual(4000);
  });
});

describe('ancient forms', () => {
  const isFirstPictograph = ({ made, stage }) => made === 'pictograph' && stage === 'common';

  test('1,380 characters show one, 450 their own, and 200 their own in two eras', () => {
    expect(glyphsWhere((one) => ancientForms(one).length > 0).length).toBeGreaterThanOrEqual(1380);
    expect(glyphsWhere((one) => ownForms(one).length > 0).length).toBeGreaterThanOrEqual(450);
    expect(glyphsWhere((one) => ownForms(one).length > 1).length).toBeGreaterThanOrEqual(200);
  });

  test('every pictograph of the first volume has its own, but for 伞, which is younger than seal script', () => {
    expect(glyphsWhere((one) => isFirstPictograph(one.card) && ownForms(one).length === 0)).toEqual(['伞']);
    expect(told('伞')).toEqual(['picture 伞', 'traditional 伞', 'modern 伞']);
  });

  test('each of them whose origin is known opens on a picture of its own', () => {
    const lacksOne = ({ card }) =>
      isFirstPictograph(card) && !card.aid && told(card.glyph)[0] !== `picture ${card.glyph}`;
    expect(glyphsWhere(lacksOne)).toEqual([]);
  });
});

describe('history', () => {
  test('马 passes through every era', () => {
    expect(told('马')).toEqual(['picture', ...ANCIENT_ERAS, 'traditional', 'modern'].map((era) => `${era} 马`));
  });

  test.each([...'妈们爸你她做'])('%s is late, and shows only old forms of its parts', (glyph) => {
    expect(ownForms(find(glyph))).toEqual([]);
    expect(ancientForms(find(glyph))).not.toEqual([]);
  });

  test('a substitute is written afresh, and does not grow out of what it replaces', () => {
    expect(kindsLeaving('听', 'traditional')).toEqual(['add', 'erase']);
    expect(kindsLeaving('四', 'oracle')).toEqual(['add', 'erase']);
  });

  test.each([...'个几后处'])('the seal of %s waits beside its traditional form and never becomes it', (glyph) => {
    expect(kindsLeaving(glyph, 'seal')).toEqual(['add']);
  });

  test('a part that simplifying swapped is rubbed out, and one that it shortened is not', () => {
    expect(kindsLeaving('灯', 'traditional')).toEqual(['erase', 'morph']);
    expect(kindsLeaving('楼', 'traditional')).toEqual(['morph']);
  });

  test('a meaning part passes through its seal form on the way to a traditional character', () => {
    expect(told('妈')).toEqual(['picture 女', 'oracle 女', 'seal 女', 'traditional 妈', 'modern 妈']);
  });

  test('医 keeps its corner of 醫 and drops the rest', () => {
    expect(kindsLeaving('医', 'traditional')).toEqual(['erase', 'morph']);
  });

  test('the 口 of 和 crosses from the left of its seal to the right', () => {
    const [[fromX, , toX]] = inksLeaving('和', 'seal').findLast(({ tone }) => tone === 'meaning').lines;
    expect(fromX).toBeLessThan(GRID / 2);
    expect(toX).toBeGreaterThan(GRID / 2);
  });
});

describe('staging', () => {
  const captionsOf = (glyph) => find(glyph).story.stops.find(({ captions }) => captions).captions;

  test('the 口 of 问 leaves by the open foot of 门, and that of 可 by the left', () => {
    const [door, mouth] = captionsOf('问').map(({ at }) => at);
    expect(mouth[0]).toBe(door[0]);
    expect(mouth[1]).toBeGreaterThan(door[1]);
    expect(captionsOf('可').find(({ tone }) => tone === 'meaning').at[0]).toBeLessThan(GRID / 2);
  });

  test('the 化 of 花 comes from below, and not across the grass', () => {
    const { poses } = find('花').story.actors.find(({ tone }) => tone === 'sound');
    const [entrance, place] = poses.filter(Boolean);
    expect(entrance[0]).toBe(place[0]);
    expect(entrance[1]).toBeGreaterThan(place[1]);
  });
});

test('a film strip has every stop, with three frames between each pair', () => {
  const { story, card } = find('马');
  const strip = filmStrip(story, card, { pictureUrl: pictureKey, frameSize: 50 });
  expect(strip.match(/<svg x=/g)).toHaveLength(7 + 6 * 3);
  expect(strip).toContain('pictures/grazing-horse.svg');
});
