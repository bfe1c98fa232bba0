import { z } from 'zod';
import { HAN_RANGE } from '../han.js';

const FULL_WIDTH = { ',': '，', '.': '。', '!': '！', '?': '？', ':': '：', ';': '；' };

export const text = z.string('expected text').trim().min(1, 'is empty');
// YAML joins a wrapped line with a space, and Chinese has neither spaces nor Latin punctuation.
export const prose = text.overwrite((line) =>
  line
    .replace(/\s/g, '')
    .replace(/\.{3,}/g, '……')
    .replace(/[,.!?:;]/g, (mark) => FULL_WIDTH[mark]),
);
const upTo = (length) => prose.max(length, `is longer than ${length} characters`);
const glyphs = (least, most) =>
  text.regex(
    new RegExp(`^[${HAN_RANGE}]{${least},${most}}$`, 'u'),
    `expected ${least === most ? least : `${least} to ${most}`} Chinese character${most > 1 ? 's with nothing between them' : ''}`,
  );
// A Chinese keyboard types ， or 、 between the items, which YAML takes for one long item.
const items = z
  .array(text, 'expected a list in [ ]')
  .transform((list) => list.flatMap((item) => item.split(/\s*[，、]\s*/)).filter(Boolean));
export const flag = z.boolean('expected true or false').default(false);
export const id = text.regex(/^[a-z0-9-]{1,32}$/, 'expected up to 32 lower-case letters, digits and hyphens');
// YAML reads `? mark 1-2` as a key with no value.
const unnamedPart = (part) => (part && typeof part === 'object' ? `? ${Object.keys(part)[0]}` : part);

export const topicSchema = z.strictObject({ id: text, name: text, picture: text });

export const partNamesSchema = z.record(text, text);
export const fullFormsSchema = z.record(text, glyphs(1, 1));

export const characterSchema = z.strictObject({
  glyph: glyphs(1, 1),
  pinyin: text,
  meaning: upTo(20),
  words: items.refine((words) => new Set(words).size === 2 && words.length === 2, 'expected two different words'),
  topic: text,
  picture: text.optional(),
  alike: glyphs(1, 4).optional(),
  write: flag,
  parts: z.preprocess((parts) => (Array.isArray(parts) ? parts.map(unnamedPart) : parts), items).default([]),
  made: z.enum(['pictograph', 'sign', 'compound', 'phonetic', 'borrowed', 'substituted']),
  aid: flag,
  traditional: glyphs(1, 1).optional(),
  origin: upTo(45),
});

const lessonFields = {
  id,
  sentence: text,
  pinyin: text,
  orders: z.array(text, 'expected a list in [ ]').default([]),
  readings: items.default([]),
};

export const curriculumLessonSchema = z.strictObject({ ...lessonFields, textbook: text, characters: glyphs(4, 10) });
export const themedLessonSchema = z.strictObject({
  ...lessonFields,
  topic: text,
  title: text,
  characters: glyphs(5, 5),
});
