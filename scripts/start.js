import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs, parseEnv } from 'node:util';
import { announce, inProject, launch, main, onExit, Refusal } from './run/commands.js';
import { emulatorSettings, requireJava, startEmulators } from './run/emulators.js';
import { EXPO, WITHOUT_EXPO_SERVICES } from './run/expo.js';
import { freePorts } from './run/ports.js';
import { prepare } from './run/prepare.js';

function addressOnNetwork() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Refusal("This computer is on no network: join the phone's Wi-Fi, or leave out --phone.");
  return found.address;
}

const realProject = () =>
  existsSync(inProject('.env')) && parseEnv(readFileSync(inProject('.env'), 'utf8')).EXPO_PUBLIC_FIREBASE_PROJECT_ID;

await main(async () => {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const host = phone ? addressOnNetwork() : '127.0.0.1';
  const project = realProject();
  if (!project) requireJava();
  const ports = await freePorts();
  await prepare();
  if (!project) await startEmulators(ports, { appHost: phone ? '0.0.0.0' : host, dataFolder: '.emulator-data' });

  announce('Starting the app');
  console.log(`
  Browser   http://localhost:${ports.web}
  Phone     ${phone ? `open exp://${host}:${ports.web} in Expo Go` : 'run "npm start -- --phone", then scan the code with Expo Go'}, on the same Wi-Fi
  Data      ${project ? `the Firebase project ${project}, from .env` : 'local emulators, kept in .emulator-data/'}
  Stop      Ctrl-C
`);
  const expo = launch([...EXPO, 'start', '--go', '--port', ports.web, phone ? '--lan' : '--localhost'], {
    env: { ...WITHOUT_EXPO_SERVICES, ...(!project && emulatorSettings(ports, host)) },
  });
  onExit(() => expo.kill());
  const [code] = await once(expo, 'exit');
  if (code) throw new Refusal('Expo stopped; its output is above.');
});
