import { cardKey } from '../../../src/course/keys.js';
import { stripTone, toneOf } from '../../../src/utils/pinyin.js';
import { hanOf } from '../han.js';
import { listedReadings } from '../speech/dictionary.js';
import { loadStrokes } from '../strokes/loadStrokes.js';
import { findStrokeSwaps } from '../strokes/swaps.js';
import { createPartReader } from './parts.js';
import { unitOfFile } from './plan.js';
import { characterSchema } from './schemas.js';
import { checkTopic, readTopics } from './topics.js';
import { parseWord, readingsIn } from './words.js';

const readingsOf = (glyph, first) => [...new Set([first, ...listedReadings(glyph)])];

function readLookAlike(build, glyph) {
  const pinyin = build.readAlone(glyph);
  return { glyph, pinyin, readings: readingsOf(glyph, pinyin) };
}

function startCard(build, entry, unit) {
  const { glyph, pinyin, meaning, write, made, aid, traditional = null, origin } = entry;
  const earlier = build.characters.get(glyph);
  if (earlier) return build.report(build.at(entry), `${glyph} is already taught in ${build.at(earlier).file}`);
  const strokes = loadStrokes(glyph);
  if (!strokes?.every(({ name }) => name)) return build.report(build.at(entry), `no stroke data for ${glyph}`);
  checkTopic(build, entry);
  if (traditional === glyph)
    build.report(build.at(entry, 'traditional'), 'leave "traditional" out where it is the same');
  else if (traditional && !loadStrokes(traditional))
    build.report(build.at(entry, 'traditional'), `no stroke data for ${traditional}`);

  return build.madeFrom(entry, {
    id: glyph,
    glyph,
    pinyin,
    tone: toneOf(pinyin),
    stage: unit.stage,
    themeTag: entry.topic,
    gradeUnit: unit.id,
    lessonId: null,
    write,
    meaning,
    strokes,
    strokeSwaps: findStrokeSwaps(glyph),
    made,
    aid,
    traditional,
    origin,
    readings: readingsOf(glyph, pinyin),
    mediaKeys: [cardKey(glyph)],
  });
}

function attachPicture(build, card, name, field) {
  const key = name && build.usePicture(name, build.at(card, field));
  if (!key) return null;
  card.mediaKeys.push(key);
  return name;
}

function readWord(build, card, line) {
  const word = parseWord(line);
  const at = build.at(card, 'words');
  // Some characters end a word only unstressed: 刺猬, 玻璃.
  const taught = word.text.startsWith(card.glyph) ? [card.pinyin] : [card.pinyin, stripTone(card.pinyin)];
  if (hanOf(word.text).join('') !== word.text || !word.pinyin) build.report(at, `write "${line}" like "小马 xiǎo mǎ"`);
  else if (!word.text.includes(card.glyph)) build.report(at, `the word ${word.text} does not hold ${card.glyph}`);
  else if (!readingsIn(word, card.glyph).some((reading) => taught.includes(reading))) {
    build.report(at, `the word ${word.text} (${word.pinyin}) does not read ${card.glyph} as ${card.pinyin}`);
  }
  return { ...word, picture: attachPicture(build, card, word.picture, 'words') };
}

function attachSounds(build, card) {
  const spokenByField = {
    pinyin: [{ text: card.glyph, pinyin: card.pinyin }, card.glyph],
    glyph: [...new Set(card.strokes.map(({ name }) => name))],
    meaning: [card.meaning],
    words: card.words,
    alike: card.alike.map(({ glyph }) => glyph),
    parts: card.parts.flatMap(({ name, base, pinyin }) => (pinyin ? [name, base] : [name])),
    origin: [card.origin],
  };
  for (const [field, utterances] of Object.entries(spokenByField)) {
    card.mediaKeys.push(...utterances.flatMap((utterance) => build.useSpeech(utterance, build.at(card, field))));
  }
}

export function readCharacters(build) {
  readTopics(build);
  const entries = new Map();
  for (const file of build.list('content/characters')) {
    const unit = unitOfFile(file);
    if (!unit) build.report({ file, line: 1 }, 'name the file after its volume and unit, like 1a-1.yaml');
    for (const entry of unit ? build.readEntries(file, characterSchema) : []) {
      const card = startCard(build, entry, unit);
      if (!card) continue;
      build.characters.set(card.id, card);
      entries.set(card, entry);
    }
  }

  // Look-alikes, parts and notes name other characters, so they wait until every taught reading is known.
  const readParts = createPartReader(build);
  for (const [card, entry] of entries) {
    card.picture = attachPicture(build, card, entry.picture, 'picture');
    card.words = entry.words.map((line) => readWord(build, card, line));
    card.cuePicture = card.picture ?? card.words.find((word) => word.picture)?.picture ?? null;
    card.alike = [...(entry.alike ?? '')].map((glyph) => readLookAlike(build, glyph));
    if (entry.alike?.includes(card.glyph)) build.report(build.at(card, 'alike'), `${card.glyph} is its own look-alike`);
    card.parts = readParts(entry.parts, card);
    attachSounds(build, card);
  }
}
