import { readFileSync } from 'node:fs';
import { inProject, Refusal } from './commands.js';
import { emulatorAddresses } from './emulators.js';

/** Points this process at the emulators of a running `npm start`, unless its environment already names others. */
export async function joinLocalBackend() {
  const { emulators } = JSON.parse(readFileSync(inProject('firebase.json'), 'utf8'));
  const shift = Number(process.env.ZIYA_PORT_SHIFT ?? 0);
  const ports = ['auth', 'firestore', 'functions'].map((name) => [name, emulators[name].port + shift]);
  for (const [name, value] of Object.entries(emulatorAddresses(Object.fromEntries(ports)))) process.env[name] ??= value;
  await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`).catch(() => {
    throw new Refusal('The local backend is not running: run "npm start" in another terminal first.');
  });
}
