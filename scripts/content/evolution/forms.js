import svgpath from 'svgpath';
import { z } from 'zod';
import { ANCIENT_ERAS } from '../../../src/components/evolution/story.js';
import { lengthOf } from '../../../src/learning/polyline.js';
import { flattenPath } from './geometry/lines.js';
import { hasTracing } from './lexicon.js';

const TRACED = /^lexicon(?: +(\p{Script=Han}))?$/u;
const GRID_MARGIN = 10;

const drawing = z.strictObject({
  after: z.string().trim().min(1),
  lines: z.array(z.string().max(1000)).min(1).max(60),
  flared: z.string().max(1000).optional(),
});
const form = z.union(
  [z.string().regex(TRACED, 'expected "lexicon" or "lexicon 馬"'), drawing],
  'expected "lexicon", or a drawing with "after" and "lines"',
);
const eraList = z.array(z.enum(ANCIENT_ERAS), 'expected a list of eras in [ ]').default([]);

const entrySchema = z.strictObject({
  glyph: z.string().regex(/^\p{Script=Han}$/u, 'expected 1 Chinese character'),
  picture: z.string().optional(),
  flip: z.boolean('expected true or false').optional(),
  turn: z.number('expected degrees').min(-360).max(360).optional(),
  pictureLines: z.array(z.int().min(1), 'expected a list of line numbers in [ ]').min(1).optional(),
  partPictures: z.boolean('expected true or false').default(true),
  mirrored: eraList,
  lying: eraList,
  replaced: eraList,
  ...Object.fromEntries(ANCIENT_ERAS.map((era) => [era, form.optional()])),
});

function faultOfLine(path) {
  if (/[^MLQCZ\d\s.,-]/.test(path) || svgpath(path).err) return `"${path}" is not a path of absolute M, L, Q, C and Z`;
  const lines = flattenPath(path);
  if (!lines.length || !lines.every(lengthOf)) return `"${path}" draws nothing`;
  const strays = lines.flat(2).some((value) => value < -GRID_MARGIN || value > 100 + GRID_MARGIN);
  return strays ? `"${path}" leaves the grid of 0 to 100` : null;
}

function readForm(build, entry, era) {
  const { after, lines, flared } = entry[era];
  const headword = lines ? undefined : (entry[era].match(TRACED)[1] ?? entry.glyph);
  const fault = lines
    ? lines
        .concat(flared ?? [])
        .map(faultOfLine)
        .find(Boolean)
    : !hasTracing(era, headword) && `chinese-lexicon has no ${era} form of ${headword}`;
  if (fault) build.report(build.at(entry, era), fault);
  return fault ? [] : [[era, { era, headword, after, lines, flared }]];
}

// The entries of content/forms by glyph, each with its forms in `byEra` and their order in `eras`.
export function readForms(build) {
  const forms = new Map();
  const files = build.list('content/forms').filter((file) => !file.endsWith('/parts.yaml'));
  const shown = new Set(
    [...build.characters.values()].flatMap(({ glyph, parts }) => [glyph, ...parts.map(({ base }) => base)]),
  );
  for (const entry of files.flatMap((file) => build.readEntries(file, entrySchema))) {
    const { glyph, pictureLines } = entry;
    const settings = Object.fromEntries(Object.entries(entry).filter(([field]) => !ANCIENT_ERAS.includes(field)));
    const given = ANCIENT_ERAS.filter((era) => entry[era]);
    const byEra = Object.fromEntries(given.flatMap((era) => readForm(build, entry, era)));
    const eras = Object.keys(byEra);
    const picture = entry.picture && build.usePicture(entry.picture, build.at(entry, 'picture')) && entry.picture;
    if (!shown.has(glyph))
      build.report(build.at(entry), `${glyph} is neither a character of the course nor a part of one`);
    if (!given.length && !entry.picture)
      build.report(build.at(entry), `${glyph} needs a picture or one of ${ANCIENT_ERAS.join(', ')}`);
    if (pictureLines?.some((number) => !byEra[eras[0]]?.lines?.[number - 1]))
      build.report(build.at(entry, 'pictureLines'), `the oldest form of ${glyph} is not a drawing with those lines`);
    else if (forms.has(glyph))
      build.report(build.at(entry), `${glyph} already has forms in ${build.at(forms.get(glyph)).file}`);
    else if (eras.length || picture) forms.set(glyph, build.madeFrom(entry, { ...settings, eras, byEra, picture }));
  }
  return forms;
}
