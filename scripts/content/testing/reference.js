import { existsSync, readFileSync } from 'node:fs';

// The textbook lists are kept outside the project, so these checks run only where they are at hand.
const REFERENCE = '../shared/reference';
export const withReference = existsSync(REFERENCE) ? test : test.skip;

export function readTable(name) {
  const lines = readFileSync(`${REFERENCE}/${name}.tsv`, 'utf8').trimEnd().split('\n');
  const [fields, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(fields.map((field, column) => [field, row[column]])));
}
