import { READINGS_KEY } from '../../../src/course/keys.js';
import { soundKey } from '../../../src/utils/pinyin.js';
import { EFFECT_NAMES, synthesiseEffect } from './effects.js';
import { openMp3Codec } from './mp3.js';

export async function buildSounds(build) {
  const clips = await build.mapInWorkers('sounds/makeSyllable', [...build.syllables.keys()]);
  [...build.syllables].forEach(([syllable, at], index) => {
    if (clips[index]) build.emit(soundKey(syllable), clips[index]);
    else build.report(at, `no sound clip with the right tone can be made for "${syllable}"`);
  });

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
