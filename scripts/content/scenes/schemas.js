import { z } from 'zod';
import { SHAPES } from '../../../src/components/scene/solids.js';
import { sceneTints } from '../../../src/theme/scenes.js';

const number = z.coerce.number('expected a number');
const length = number.positive('expected a size above 0');
const degrees = number.transform((angle) => Number(((angle * Math.PI) / 180).toFixed(3)));
const tint = z
  .enum(Object.keys(sceneTints), { error: ({ input }) => `no colour "${input}" in src/theme/scenes.js` })
  .transform((name) => sceneTints[name]);
const single = (value) => z.tuple([value]).transform(([only]) => only);

// Reads `house at -5 -8 size 1.2` as { head: [house], at: [-5, -8], size: [1.2] }.
const phrase = (clauses) =>
  z.string('expected text').transform((text, context) => {
    const read = { head: [] };
    let clause = read.head;
    for (const word of text.trim().split(/\s+/)) {
      if (Object.hasOwn(clauses, word)) clause = read[word] = [];
      else clause.push(word);
    }
    const { data, error } = z.object(clauses).safeParse(read);
    if (error) context.addIssue(`${error.issues[0].message}, in "${text}"`);
    return data;
  });

const solid = phrase({
  head: z.tuple([
    z.enum(Object.keys(SHAPES), { error: ({ input }) => `no shape "${input}"; docs/scenes.md lists them` }),
    z.preprocess((name) => (name === 'paint' ? null : name), tint.nullable()),
    length,
    length,
    length,
  ]),
  at: z.tuple([number, number, number]).default([0, 0, 0]),
  lean: single(degrees).default(0),
}).transform(({ head: [shape, color, ...size], ...place }) => ({ shape, color, size, ...place }));

const placing = phrase({
  head: single(z.string()),
  at: z.tuple([number, number]).default([0, 0]),
  size: single(length).default(1),
  turn: single(degrees).default(0),
  paint: single(tint).default(sceneTints.coral),
  round: single(length.int().max(36, 'at most 36 fit round the rim')).optional(),
});

export const propSchema = z.strictObject({ id: z.string(), blocks: z.array(solid).min(1) });

export const settingSchema = z.strictObject({
  topic: z.string(),
  sky: z.tuple([tint, tint]),
  motif: z.enum(['clouds', 'stars', 'bubbles']),
  island: z.tuple([tint, tint, tint]),
  stands: tint,
  props: z.array(placing),
});
