import { glyphKey, pictureKey } from '../../../src/course/keys.js';
import { compileStory } from './compileStory.js';
import { readForms } from './forms.js';
import { drawnShape, tracedShape } from './shapes.js';

// All that one story depends on, as plain data, so that it can key the cache.
function subjectOf(build, forms, { glyph, made, traditional, parts, strokes }) {
  function entryOf(name) {
    const entry = forms.get(name);
    return entry?.picture ? { ...entry, svg: build.media.get(pictureKey(entry.picture)).toString() } : entry;
  }
  return {
    glyph,
    made,
    traditional,
    strokes,
    entry: entryOf(glyph),
    parts: parts.map((part) => ({
      ...part,
      entry: entryOf(part.base),
      traditional: build.characters.get(part.glyph)?.traditional,
    })),
  };
}

export function buildEvolution(build) {
  const forms = readForms(build);
  const shapeOf = (entry, era) => {
    const { headword, lines } = entry.byEra[era];
    return lines
      ? drawnShape(lines)
      : build.cached('evolution/tracings', [era, headword], () => tracedShape(era, headword));
  };
  [...build.characters.values()].forEach((card, done) => {
    const subject = subjectOf(build, forms, card);
    const story = build.cached('evolution', subject, () => compileStory(subject, shapeOf));
    const pictures = story.actors.flatMap(({ picture }) => (picture ? [pictureKey(picture)] : []));
    card.mediaKeys.push(build.emit(glyphKey('evolution', card.id), story), ...pictures);
    build.progress(done + 1, build.characters.size);
  });
}
