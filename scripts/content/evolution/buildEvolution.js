import { glyphKey, pictureKey } from '../../../src/course/keys.js';
import { packStory } from '../../../src/course/storyFormat.js';
import { readForms } from './forms.js';

// All that one story depends on, as plain data, so that it can key the cache.
function subjectOf(build, forms, { glyph, made, aid, traditional, parts, strokes }) {
  function entryOf(name) {
    const entry = forms.get(name);
    return entry?.picture ? { ...entry, svg: build.media.get(pictureKey(entry.picture)).toString() } : entry;
  }
  return {
    glyph,
    made,
    aid,
    traditional,
    strokes,
    entry: entryOf(glyph),
    parts: parts.map((part) => ({
      ...part,
      entry: entryOf(part.base),
      isTaught: build.characters.has(part.glyph),
      traditional: build.characters.get(part.glyph)?.traditional,
    })),
  };
}

export async function buildEvolution(build) {
  const forms = readForms(build);
  const cards = [...build.characters.values()];
  const subjects = cards.map((card) => subjectOf(build, forms, card));
  const stories = await build.mapInWorkers('evolution/compileStory', subjects);
  cards.forEach((card, index) => {
    const pictures = stories[index].actors.flatMap(({ picture }) => (picture ? [pictureKey(picture)] : []));
    card.mediaKeys.push(build.emit(glyphKey('evolution', card.id), packStory(stories[index])), ...pictures);
  });
}
