import { z } from 'zod';
import { flag, id, text } from '../course/schemas.js';

const pages = (least) =>
  z
    .array(z.strictObject({ text, scene: text }), 'expected a list of pages')
    .min(least, `needs at least ${least} pages`);

export const bookSchema = z.strictObject({ id, title: text, lesson: text, cover: text.optional(), pages: pages(6) });

export const storySchema = z.strictObject({
  id,
  title: text,
  figure: text,
  dynasty: text,
  legend: flag,
  cover: text.optional(),
  pages: pages(4),
});

export const poemSchema = z.strictObject({
  id,
  title: text,
  author: text,
  dynasty: text,
  national: flag,
  text,
  meaning: z.preprocess((meaning) => [meaning].flat(), z.array(text).min(1, 'is empty')),
  scene: text,
});
