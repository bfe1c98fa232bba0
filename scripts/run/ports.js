import { once } from 'node:events';
import { createServer } from 'node:net';
import { Refusal } from './commands.js';

const USUAL = {
  web: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  websocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

// Tests have their own ports, so they can run beside `npm start`.
export const TEST_SHIFT = 10000;

async function requireFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new Refusal(
      `Port ${port} is busy: stop the program that uses it, or move all ports with ZIYA_PORT_SHIFT=10.`,
    );
  });
  await once(server.close(), 'close');
}

export function portsAt(shift = 0) {
  const by = shift + Number(process.env.ZIYA_PORT_SHIFT ?? 0);
  return Object.fromEntries(Object.entries(USUAL).map(([name, port]) => [name, port + by]));
}

export async function freePorts(shift) {
  const ports = portsAt(shift);
  await Promise.all(Object.values(ports).map(requireFree));
  return ports;
}
