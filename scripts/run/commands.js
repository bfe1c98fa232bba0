import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');
export const inProject = (...parts) => path.join(root, ...parts);

/** A failure whose message is the whole story: one line of cause and cure. */
export class Refusal extends Error {}

const WINDOWS = process.platform === 'win32';

export const findOnPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

export const launch = ([command, ...args], { env, ...options } = {}) =>
  spawn(command, args, { cwd: root, stdio: 'inherit', shell: WINDOWS, env: { ...process.env, ...env }, ...options });

export async function run(command, options) {
  const child = launch(command, options);
  onExit(() => child.kill());
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Refusal(`"${command.join(' ')}" failed; its output is above.`);
}

export const announce = (step) => console.log(`\n▶ ${step}`);

const cleanUps = [];
let finishing;

export const onExit = (cleanUp) => cleanUps.push(cleanUp);

const finish = (code) =>
  (finishing ??= Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp())).then(() => process.exit(code)));

/** Runs a script's body, and stops what it started however it ends. */
export async function main(body) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => finish(130));
  try {
    await body();
    await finish(0);
  } catch (error) {
    if (!finishing) console.error(error instanceof Refusal ? `\n✖ ${error.message}` : error);
    await finish(1);
  }
}
