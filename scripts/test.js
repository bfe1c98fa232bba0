// `npm test` runs everything. `npm run test:e2e -- <Playwright arguments>` runs the browser tests alone.
import { checkRelease } from './run/checkRelease.js';
import { announce, main, run } from './run/commands.js';
import { requireJava } from './run/emulators.js';
import { exportRelease } from './run/expo.js';
import { prepare } from './run/prepare.js';
import { openTestBed } from './run/testBed.js';

const [only, ...playwrightArguments] = process.argv.slice(2);
const everything = only !== 'e2e';

async function step(name, command) {
  announce(name);
  await run(command);
}

await main(async () => {
  requireJava();
  await prepare();
  if (everything) {
    await step('ESLint', ['npm', 'run', '--silent', 'lint']);
    await step('Unit and component tests', [
      'npx',
      'jest',
      '--maxWorkers=100%',
      '--selectProjects',
      'logic',
      'ios',
      'android',
    ]);
    await exportRelease(['android', 'ios']);
    checkRelease();
  }
  await openTestBed();
  if (everything)
    await step('Rules and Functions tests', ['npx', 'jest', '--runInBand', '--selectProjects', 'emulators']);
  await step('Browser tests', ['npx', 'playwright', 'test', ...playwrightArguments]);
  announce(`All passed in ${(process.uptime() / 60).toFixed(1)} minutes`);
});
