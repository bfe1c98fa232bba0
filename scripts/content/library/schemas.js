import { z } from 'zod';
import { flag, id, prose, text } from '../course/schemas.js';

const pages = (least) =>
  z
    .array(z.strictObject({ text: prose, scene: text }), 'expected a list of pages')
    .min(least, `needs at least ${least} pages`);

export const bookSchema = z.strictObject({ id, title: prose, lesson: text, cover: text.optional(), pages: pages(6) });

export const storySchema = z.strictObject({
  id,
  title: prose,
  figure: prose,
  dynasty: prose,
  legend: flag,
  cover: text.optional(),
  pages: pages(4),
});

export const poemSchema = z.strictObject({
  id,
  title: prose,
  author: prose,
  dynasty: prose,
  national: flag,
  text: prose,
  meaning: z.preprocess((meaning) => [meaning].flat(), z.array(prose).min(1, 'is empty')),
  scene: text,
});
