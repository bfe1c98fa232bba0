import { parseArgs } from 'node:util';
import { openCache } from './build/cache.js';
import { createBuild } from './build/createBuild.js';
import { mirror } from './build/files.js';
import { lockUntilExit } from './build/lock.js';
import { createProgress } from './build/progress.js';
import { createWorkers } from './build/workers.js';
import { CACHE, GENERATED, MEDIA } from './paths.js';
import { steps } from './steps.js';

function readOptions() {
  try {
    return parseArgs({ options: { draft: { type: 'boolean' }, check: { type: 'boolean' } } }).values;
  } catch (error) {
    console.error(`${error.message}\nUsage: npm run content:build [-- --draft]`);
    process.exit(2);
  }
}

async function runSteps() {
  const cache = openCache(CACHE);
  const progress = createProgress(steps.length);
  const build = createBuild({ cached: cache.cached, mapInWorkers: createWorkers(cache.cached, progress.update) });
  for (const [index, [name, step]] of steps.entries()) {
    progress.start(index, name);
    try {
      await step(build);
    } catch (error) {
      build.problems.add(`The step "${name}" stopped: ${error.stack}`);
    }
    progress.finish();
  }
  cache.save();
  return build;
}

function summarise({ characters, lessons, media, generated }) {
  const megabytes = [...generated.values()].reduce((sum, bytes) => sum + bytes.length, 0) / 1e6;
  return `${characters.size} characters, ${lessons.length} lessons, ${media.size} media files, ${megabytes.toFixed(1)} MB`;
}

const { draft, check } = readOptions();
await lockUntilExit(CACHE);
const build = await runSteps();
// An entry that cannot be read is missed by all that names it, and those problems would bury the cause.
const problems = build.formatProblems.size > 0 ? build.formatProblems : build.problems;
for (const problem of problems) console.error(problem);

if (problems.size > 0 && !draft) {
  console.error(
    `Problems: ${problems.size}. Nothing was written. "npm run content:build -- --draft" builds what is sound.`,
  );
  process.exitCode = 1;
} else if (check) {
  console.error(`Checked ${summarise(build)}.`);
} else {
  const changed = mirror(MEDIA, build.media) + mirror(GENERATED, build.generated);
  console.error(`Built ${summarise(build)}. Files changed: ${changed}. Problems: ${problems.size}.`);
}
