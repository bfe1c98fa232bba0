import { formsShown } from '../../src/components/evolution/story.js';

const pickFields = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

const CHARACTER = ['id', 'glyph', 'pinyin', 'tone', 'meaning', 'stage', 'themeTag', 'gradeUnit', 'origin'];
const STROKE = ['index', 'path', 'median'];
const WORD = ['id', 'text', 'pinyin'];
const LESSON = [
  'id',
  'number',
  'stage',
  'mode',
  'characterIds',
  'wordIds',
  'sentence',
  'premium',
  'segmentIds',
  'mediaKeys',
];
const SEGMENT = ['id', 'lessonId', 'kind', 'puzzle', 'characterIds'];

async function exportCharacter(course, card) {
  return {
    ...pickFields(card, CHARACTER),
    strokes: card.strokes.map((stroke) => pickFields(stroke, STROKE)),
    wordIds: card.words.map(({ id }) => id),
    evolution: formsShown(await course.loadEvolution(card.id)),
  };
}

/** The whole course as plain data, read through the app's own loaders. */
export async function exportCourse(course) {
  const cards = await course.loadCards(course.characters.map(({ id }) => id));
  const packs = await Promise.all(course.lessons.map(({ id }) => course.loadLessonPack(id)));
  const words = new Map(cards.flatMap((card) => card.words).map((word) => [word.id, pickFields(word, WORD)]));
  return {
    characters: await Promise.all(cards.map((card) => exportCharacter(course, card))),
    words: [...words.values()],
    lessons: packs.map(({ lesson }) => pickFields(lesson, LESSON)),
    segments: packs.flatMap((pack) => pack.segments).map((segment) => pickFields(segment, SEGMENT)),
    library: await course.library.loadExtraItems(),
  };
}
