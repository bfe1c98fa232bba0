import { fullFormsSchema, partNamesSchema } from './schemas.js';

const PART =
  /^(\?|\p{Script=Han})(?:=(\p{Script=Han}))? +(meaning|sound|both|mark) +(\d\d?(?:-\d\d?)?(?:\+\d\d?(?:-\d\d?)?)*)$/u;
const NAMES = 'content/part-names.yaml';
const FULL_FORMS = 'content/forms/parts.yaml';

function strokesIn(ranges) {
  return ranges.split('+').flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, step) => first - 1 + step);
  });
}

export function createPartReader(build) {
  const names = build.readFields(NAMES, partNamesSchema);
  const fullForms = build.readFields(FULL_FORMS, fullFormsSchema);

  function parsePart(line) {
    const [, shape, standsFor, role, ranges] = line.match(PART);
    const glyph = shape === '?' ? null : shape;
    const base = standsFor ?? fullForms[shape] ?? glyph;
    const name = names[`${shape}=${base}`] ?? names[glyph ?? base ?? shape];
    const isOnlyAShape = !base || (base in names && role !== 'sound' && role !== 'both');
    return {
      glyph,
      base,
      role,
      pinyin: isOnlyAShape ? null : build.readAlone(base),
      name: name ?? glyph ?? base,
      strokes: strokesIn(ranges),
    };
  }

  return (lines, card) => {
    const at = build.at(card, 'parts');
    const malformed = lines.find((line) => !PART.test(line));
    if (malformed) {
      build.report(at, `the part "${malformed}" is not written like "女 meaning 1-3"`);
      return [];
    }
    const parts = lines.map(parsePart);
    const covered = parts.flatMap((part) => part.strokes).sort((a, b) => a - b);
    if (parts.length > 0 && covered.join() !== card.strokes.map(({ index }) => index).join()) {
      build.report(at, `the parts must cover each of ${card.glyph}'s ${card.strokes.length} strokes once`);
      return [];
    }
    return parts;
  };
}
