// `npm test` runs everything. `npm run test:e2e -- <Playwright arguments>` runs the browser tests alone.
import { checkRelease } from './run/checkRelease.js';
import { announce, main, run } from './run/commands.js';
import { exportRelease } from './run/expo.js';
import { prepare } from './run/prepare.js';
import { openTestBed, requireRoomForTestBed } from './run/testBed.js';

const [only, ...playwrightArguments] = process.argv.slice(2);

async function step(name, command) {
  announce(name);
  await run(command);
}

const jest = (...args) => ['npx', 'jest', ...args];
const browserTests = () => step('Browser tests', ['npx', 'playwright', 'test', ...playwrightArguments]);

async function runTests() {
  await step('ESLint', ['npm', 'run', '--silent', 'lint']);
  await step('Unit and component tests', jest('--maxWorkers=100%', '--selectProjects', 'logic', 'ios', 'android'));
  await openTestBed();
  await step('Rules and Functions tests', jest('--runInBand', '--selectProjects', 'emulators'));
  await browserTests();
}

async function testEverything() {
  // Several steps leave a core idle, and the export uses that time.
  await Promise.all([exportRelease(['android', 'ios'], { inSpareTime: true }), runTests()]);
  checkRelease();
}

await main(async () => {
  await requireRoomForTestBed();
  await prepare();
  await (only === 'e2e' ? openTestBed().then(browserTests) : testEverything());
  announce(`All passed in ${(process.uptime() / 60).toFixed(1)} minutes`);
});
