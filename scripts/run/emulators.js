import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { announce, findOnPath, inProject, launch, onExit, Refusal } from './commands.js';

const PROJECT = 'demo-ziya';

export function requireJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Refusal('Java was not found, and the Firestore emulator needs it: install Java 17 or later.');
  }
}

/** What an app build needs in order to use the emulators. */
export const emulatorSettings = (ports, host = '127.0.0.1') => ({
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_EMULATOR_HOST: host,
  EXPO_PUBLIC_AUTH_PORT: ports.auth,
  EXPO_PUBLIC_FUNCTIONS_PORT: ports.functions,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT,
  EXPO_PUBLIC_FIREBASE_API_KEY: 'demo',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'demo',
});

/** What tests and the Admin SDK need in order to find them. */
export const emulatorAddresses = (ports) => ({
  GCLOUD_PROJECT: PROJECT,
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
  FUNCTIONS_EMULATOR_HOST: `127.0.0.1:${ports.functions}`,
});

function writeConfig({ web: _web, websocket, ...ports }, appHost) {
  const config = JSON.parse(readFileSync(inProject('firebase.json'), 'utf8'));
  for (const [name, port] of Object.entries(ports)) {
    // A phone talks only to Auth and Functions; the rest stay on loopback.
    config.emulators[name] = { port, host: ['auth', 'functions'].includes(name) ? appHost : '127.0.0.1' };
  }
  config.emulators.firestore.websocketPort = websocket;
  const file = `.firebase-${ports.hub}.json`;
  writeFileSync(inProject(file), JSON.stringify(config));
  return file;
}

/** Resolves once they answer; they stop with the script. With `dataFolder`, their data outlives them. */
export async function startEmulators(ports, { appHost = '127.0.0.1', dataFolder } = {}) {
  announce('Starting the Auth, Firestore and Functions emulators');
  const config = writeConfig(ports, appHost);
  const log = `emulators-${ports.hub}.log`;
  const output = openSync(inProject(log), 'w');
  // The CLI finds its hub through the temporary folder, so two suites need one each.
  const scratch = mkdtempSync(path.join(tmpdir(), 'ziya-'));

  const suite = launch(
    [
      ...(findOnPath('firebase') ? ['firebase'] : ['npx', '--yes', 'firebase-tools@14.27.0']),
      ...['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT, '--config', config],
      ...(dataFolder ? ['--export-on-exit', dataFolder] : []),
      ...(dataFolder && existsSync(inProject(dataFolder)) ? ['--import', dataFolder] : []),
    ],
    {
      // In a group of its own, Ctrl-C reaches it once, from here; a second one would abandon the export.
      detached: true,
      stdio: ['ignore', output, output],
      env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120', TMPDIR: scratch },
    },
  );
  let running = true;
  const ended = once(suite, 'exit').then(() => (running = false));
  onExit(async () => {
    if (running) {
      announce('Stopping the emulators');
      process.kill(suite.pid, 'SIGINT');
      await ended;
    }
    for (const leftover of [inProject(config), scratch]) rmSync(leftover, { recursive: true, force: true });
  });

  while (!readFileSync(inProject(log), 'utf8').includes('All emulators ready')) {
    if (!running) throw new Refusal(`The emulators did not start: ${log} says why.`);
    await wait(300);
  }
}
