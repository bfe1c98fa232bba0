import { openPictures } from '../pictures/openPictures.js';
import { openSpeech } from '../speech/openSpeech.js';
import { openSources } from './sources.js';

const toBytes = (data) =>
  Buffer.from(typeof data === 'string' || ArrayBuffer.isView(data) ? data : JSON.stringify(data));

// What every step is handed. docs/course.md describes it.
export function createBuild({ root = '.', cached, mapInWorkers }) {
  const problems = new Set();
  const formatProblems = new Set();
  const reportTo =
    (...lists) =>
    ({ file, line }, cause) =>
      lists.forEach((list) => list.add(`${file}:${line}: ${cause}`));

  const build = {
    root,
    cached,
    mapInWorkers,
    problems,
    formatProblems,
    report: reportTo(problems),
    ...openSources({ root, cached, report: reportTo(problems, formatProblems) }),
    topics: [],
    characters: new Map(),
    lessons: [],
    packs: [],
    sharedKeys: [],
    shownGlyphs: new Map(),
    media: new Map(),
    generated: new Map(),

    emit(key, data) {
      build.media.set(key, toBytes(data));
      return key;
    },
    generate(path, data) {
      build.generated.set(path, toBytes(data));
    },
    useText(text, at) {
      for (const glyph of text) if (!build.shownGlyphs.has(glyph)) build.shownGlyphs.set(glyph, at);
    },
  };
  return Object.assign(build, openPictures(build), openSpeech(build));
}
