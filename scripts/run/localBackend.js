import { Refusal } from './commands.js';
import { emulatorAddresses } from './emulators.js';
import { portsAt } from './ports.js';

/** Points this process at the emulators of a running `npm start`, unless its environment already names others. */
export async function joinLocalBackend() {
  for (const [name, value] of Object.entries(emulatorAddresses(portsAt()))) process.env[name] ??= value;
  await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`).catch(() => {
    throw new Refusal('The local backend is not running: run "npm start" in another terminal first.');
  });
}
