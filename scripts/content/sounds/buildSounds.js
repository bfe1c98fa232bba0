import { READINGS_KEY } from '../../../src/course/keys.js';
import { soundKey } from '../../../src/utils/pinyin.js';
import { inWorker } from '../build/workers.js';
import { EFFECT_NAMES, synthesiseEffect } from './effects.js';
import { openMp3Codec } from './mp3.js';

const MAKE_SYLLABLE = new URL('./makeSyllable.js', import.meta.url);

export async function buildSounds(build) {
  let done = 0;
  await Promise.all(
    [...build.syllables].map(async ([syllable, at]) => {
      const clip = await build.cached('sounds', syllable, () => inWorker(MAKE_SYLLABLE, syllable));
      if (clip) build.emit(soundKey(syllable), clip);
      else build.report(at, `no sound clip with the right tone can be made for "${syllable}"`);
      build.progress(++done, build.syllables.size);
    }),
  );

  const codec = await openMp3Codec();
  for (const name of EFFECT_NAMES) {
    const bytes = build.cached('sounds/effects', name, () => codec.encode(synthesiseEffect(name)));
    build.sharedKeys.push(build.emit(`effects/${name}.mp3`, bytes));
  }

  build.sharedKeys.push(build.emit(READINGS_KEY, build.readings));
  for (const file of build.unusedRecordings) {
    build.report({ file, line: 1 }, "this recording's name is neither a spoken line nor a page's audioKey");
  }
}
