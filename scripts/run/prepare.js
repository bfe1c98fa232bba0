import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { announce, inProject, run } from './commands.js';

async function installPackages(folder) {
  const wanted = createHash('sha1')
    .update(readFileSync(inProject(folder, 'package-lock.json')))
    .digest('hex');
  const stamp = inProject(folder, 'node_modules/.installed-lock');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  announce(`Installing packages in ${folder}/`);
  await run(['npm', 'ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'], { cwd: inProject(folder) });
  writeFileSync(stamp, wanted);
}

/** Everything a fresh clone lacks. Scripts import packages only after this. */
export async function prepare() {
  await Promise.all(['.', 'functions'].map(installPackages));
  announce('Checking and building the course');
  await run(['npm', 'run', '--silent', 'content:build']);
}
