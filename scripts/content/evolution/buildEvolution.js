import { glyphKey, pictureKey } from '../../../src/course/keys.js';
import { packStory } from '../../../src/course/storyFormat.js';
import { inWorker } from '../build/workers.js';
import { readForms } from './forms.js';

const COMPILE_STORY = new URL('./compileStory.js', import.meta.url);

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
  let done = 0;
  await Promise.all(
    [...build.characters.values()].map(async (card) => {
      const subject = subjectOf(build, forms, card);
      const story = await build.cached('evolution', subject, () => inWorker(COMPILE_STORY, subject));
      const pictures = story.actors.flatMap(({ picture }) => (picture ? [pictureKey(picture)] : []));
      card.mediaKeys.push(build.emit(glyphKey('evolution', card.id), packStory(story)), ...pictures);
      build.progress(++done, build.characters.size);
    }),
  );
}
