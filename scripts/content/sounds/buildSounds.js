import { readFileSync } from 'node:fs';
import { READINGS_KEY } from '../../../src/course/keys.js';
import { toneOf } from '../../../src/utils/pinyin.js';
import { EFFECT_NAMES, synthesiseEffect } from './effects.js';
import { openMp3Codec } from './mp3.js';
import { sourceOf } from './sources.js';
import { trim } from './trim.js';

async function makeSyllable(codec, syllable) {
  const source = sourceOf(syllable);
  return codec.encode(trim(await codec.decode(readFileSync(source.path))));
}

export async function buildSounds(build) {
  const codec = await openMp3Codec();

  for (const [index, [syllable, key]] of [...build.syllables].entries()) {
    if (sourceOf(syllable).tone !== toneOf(syllable)) continue;
    build.emit(key, await build.cached('sounds', syllable, () => makeSyllable(codec, syllable)));
    build.progress(index + 1, build.syllables.size);
  }

  for (const name of EFFECT_NAMES) {
    const bytes = build.cached('sounds/effects', name, () => codec.encode(synthesiseEffect(name)));
    build.sharedKeys.push(build.emit(`effects/${name}.mp3`, bytes));
  }

  build.sharedKeys.push(build.emit(READINGS_KEY, build.readings));
  for (const file of build.unusedRecordings) {
    build.report({ file, line: 1 }, "this recording's name is neither a spoken line nor a page's audioKey");
  }
}
