import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { launchOptions } from './browser.js';
import { announce, inProject, onExit, Refusal } from './commands.js';
import { prepare } from './prepare.js';
import { openTestBed } from './testBed.js';

/** Runs each file of a folder, or those named on the command line, on the test bed, and yields what it returns. */
export async function* eachScript(folder) {
  const known = readdirSync(inProject(folder))
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -3));
  const wanted = process.argv.slice(2);
  const unknown = wanted.find((name) => !known.includes(name));
  if (unknown) throw new Refusal(`There is no "${unknown}": choose from ${known.join(', ')}.`);

  await prepare();
  const baseUrl = await openTestBed();
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch(launchOptions());
  onExit(() => browser.close());

  for (const name of wanted.length > 0 ? wanted : known) {
    announce(name);
    const { default: script } = await import(pathToFileURL(inProject(folder, `${name}.js`)));
    yield await script({ browser, baseUrl });
  }
}
