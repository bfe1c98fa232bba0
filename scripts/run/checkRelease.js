import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { inProject, Refusal } from './commands.js';
import { RELEASE_FOLDER } from './expo.js';

// Words that stand only in code for the emulators and tests.
const NOT_FOR_RELEASE = ['demo-ziya', '127.0.0.1:', 'speechScript', 'ziyaSimulatedStore', 'seedLearner', 'game-board'];

export function checkRelease() {
  const bundles = readdirSync(inProject(RELEASE_FOLDER, '_expo/static/js'), { recursive: true, withFileTypes: true });
  for (const bundle of bundles.filter((entry) => entry.isFile())) {
    const bytes = readFileSync(path.join(bundle.parentPath, bundle.name));
    const leak = NOT_FOR_RELEASE.find((word) => bytes.includes(word));
    if (leak) throw new Refusal(`The release bundle ${bundle.name} holds "${leak}", which is for tests only.`);
    console.log(`${path.basename(bundle.parentPath)}: ${(bytes.length / 1e6).toFixed(2)} MB, no test code`);
  }
}
