import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import fontEditor from 'fonteditor-core';

const { Font, woff2 } = fontEditor;

export default async function readFont({ path, codePoints }) {
  await woff2.init();
  const type = extname(path).slice(1);
  return Font.create(readFileSync(path), { type, subset: codePoints, compound2simple: true }).get();
}
