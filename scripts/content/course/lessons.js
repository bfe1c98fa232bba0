import { packKey } from '../../../src/course/keys.js';
import { isPremium, LESSON_COUNTS, STAGES, unitOfFile } from './plan.js';
import { curriculumLessonSchema, themedLessonSchema } from './schemas.js';
import { checkReadability, readSentence } from './sentences.js';
import { checkTopic, mainTopic } from './topics.js';
import { parseWord, readingsIn } from './words.js';

const themedFile = (stage) => `content/lessons/themed-${stage}.yaml`;
// `识字4 日月山川、语文园地一` is titled 日月山川.
const titleOf = (textbook) => textbook.split('、')[0].replace(/^\S+\s+/, '');

// Reads `地 慢慢地 màn màn de`.
function readLaterReadings(build, entry) {
  return entry.readings.flatMap((line) => {
    const [glyph] = line;
    const { text, pinyin } = parseWord(line.slice(glyph.length));
    const card = build.characters.get(glyph);
    const reading = readingsIn({ text, pinyin }, glyph).find((syllable) => syllable !== card?.pinyin);
    if (!card || !reading) {
      build.report(
        build.at(entry, 'readings'),
        card ? `"${line}" shows no new reading of ${glyph}` : `${glyph} is not in content/characters`,
      );
      return [];
    }
    card.readings = [...new Set([...card.readings, reading])];
    return [{ glyph, text, pinyin }];
  });
}

function cardsOf(build, entry) {
  return [...entry.characters].flatMap((glyph) => {
    if (build.characters.has(glyph)) return [build.characters.get(glyph)];
    build.report(build.at(entry, 'characters'), `${glyph} is not in content/characters`);
    return [];
  });
}

function addLesson(build, entry, cards, fields) {
  const twin = build.lessons.find(({ id }) => id === entry.id);
  if (twin) return build.report(build.at(entry, 'id'), `the id ${entry.id} is already used in ${build.at(twin).file}`);
  if (cards.length === 0) return;

  const earlier = build.lessons.filter(({ mode }) => mode === fields.mode);
  const ordinal = earlier.length + 1;
  const characterIds = cards.map(({ id }) => id);
  const sentence = readSentence(
    build,
    entry,
    new Set([...earlier.flatMap((lesson) => lesson.characterIds), ...characterIds]),
  );
  const readingWords = readLaterReadings(build, entry);
  const lesson = build.madeFrom(entry, {
    id: entry.id,
    number: ordinal + (fields.mode === 'curriculum' ? LESSON_COUNTS.themed : 0),
    ordinal,
    ...fields,
    premium: isPremium(ordinal),
    characterIds,
    wordIds: [...new Set(cards.flatMap((card) => card.words.map(({ id }) => id)))],
    sentence: sentence.text,
    segmentIds: [],
    mediaKeys: [
      packKey(entry.id),
      ...build.useSpeech(sentence, build.at(entry, 'pinyin')),
      ...readingWords.flatMap((word) => build.useSpeech(word, build.at(entry, 'readings'))),
    ],
  });
  build.lessons.push(lesson);
  build.packs.push({ lesson, cards, sentence, readingWords });
}

function readThemedStage(build, stage) {
  for (const entry of build.readEntries(themedFile(stage), themedLessonSchema)) {
    const cards = cardsOf(build, entry);
    checkTopic(build, entry);
    cards.forEach(({ glyph, picture }, index) => {
      if (!picture || cards.findIndex((card) => card.picture === picture) < index) {
        build.report(build.at(entry, 'characters'), `${glyph} needs a picture of its own to be in a themed lesson`);
      }
    });
    const { topic, title } = entry;
    addLesson(build, entry, cards, { mode: 'themed', stage, volume: null, unit: null, textbook: null, topic, title });
  }
}

function readUnit(build, file, { id: unitId, volume, unit, stage }) {
  const order = [...build.characters.values()].filter((card) => card.gradeUnit === unitId);
  if (order.length === 0) return build.report({ file, line: 1 }, `content/characters/${unitId}.yaml has no characters`);
  let previous;
  for (const entry of build.readEntries(file, curriculumLessonSchema)) {
    const cards = cardsOf(build, entry);
    const at = build.at(entry, 'characters');
    for (const card of cards) {
      if (card.lessonId) build.report(at, `${card.glyph} is already in lesson ${card.lessonId}`);
      else if (card.gradeUnit !== unitId) build.report(at, `${card.glyph} belongs to unit ${card.gradeUnit}`);
      else if (order.indexOf(card) < order.indexOf(previous)) {
        build.report(at, `out of order: ${card.glyph} comes before ${previous.glyph} in ${build.at(card).file}`);
      }
      card.lessonId ??= entry.id;
      previous = card;
    }
    const { textbook } = entry;
    addLesson(build, entry, cards, {
      mode: 'curriculum',
      stage,
      volume,
      unit,
      textbook,
      topic: mainTopic(cards),
      title: titleOf(textbook),
    });
  }
}

export function readLessons(build) {
  const files = build.list('content/lessons');
  for (const stage of STAGES) if (files.includes(themedFile(stage))) readThemedStage(build, stage);
  for (const file of files) {
    const unit = unitOfFile(file);
    if (unit) readUnit(build, file, unit);
    else if (!STAGES.map(themedFile).includes(file))
      build.report({ file, line: 1 }, 'name the file like 1a-1.yaml or themed-common.yaml');
  }
  for (const card of build.characters.values()) {
    if (!card.lessonId)
      build.report(build.at(card), `${card.glyph} is in no lesson of content/lessons/${card.gradeUnit}.yaml`);
  }
  checkReadability(build);
}
