import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 200;
const LONGEST_BUILD_MS = 15 * 60_000;

// Steps keep the event loop busy for many seconds, so a holder is known by its process and not by a heartbeat.
function isAbandoned(path) {
  try {
    if (Date.now() - statSync(path).mtimeMs > LONGEST_BUILD_MS) return true;
    process.kill(Number(readFileSync(path, 'utf8')), 0);
    return false;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

function tryLock(path) {
  if (isAbandoned(path)) rmSync(path, { force: true });
  try {
    writeFileSync(path, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

export async function lockUntilExit(folder) {
  const path = `${folder}/lock`;
  mkdirSync(folder, { recursive: true });
  if (!tryLock(path)) {
    console.error('Waiting for another content build…');
    while (!tryLock(path)) await sleep(RETRY_MS);
  }
  process.on('exit', () => rmSync(path, { force: true }));
}
