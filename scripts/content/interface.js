import { STICKERS } from '../../src/learning/rewards.js';

const NUMERALS = '零、一、二、两、三、四、五、六、七、八、九、十、百、千';

function readLines(build, group, spoken) {
  for (const [field, value] of Object.entries(group ?? {})) {
    const isSpoken = spoken || field === 'say';
    if (typeof value === 'string') {
      // Any label may be read out, but only the spoken lines are downloaded with a lesson.
      const keys = build.useSpeech(value, build.at(group, field));
      if (isSpoken) build.sharedKeys.push(...keys);
    } else {
      readLines(build, value, isSpoken);
    }
  }
}

// The lines and pictures that the screens name themselves.
export function readInterface(build) {
  for (const file of build.list('src/locales/zh', ['.json'])) readLines(build, build.readYaml(file), false);
  build.sharedKeys.push(...build.useSpeech(NUMERALS, { file: 'scripts/content/interface.js', line: 1 }));

  for (const file of build.list('content/pictures')) {
    const names = build.readList(file);
    build.sharedKeys.push(...names.map((name, index) => build.usePicture(name, build.at(names, index))));
  }
  build.sharedKeys.push(
    ...STICKERS.map((name) => build.usePicture(name, { file: 'src/learning/rewards.js', line: 1 })),
  );
}
