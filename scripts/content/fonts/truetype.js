import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import fontEditor from 'fonteditor-core';

const { Font, woff2 } = fontEditor;

export async function readFont(path, codePoints) {
  await woff2.init();
  const type = extname(path).slice(1);
  return Font.create(readFileSync(path), { type, subset: codePoints, compound2simple: true }).get();
}

// The Open Font License asks that a changed font take another name and keep its notices.
export function writeFont(font, family) {
  const name = {
    ...font.name,
    fontFamily: family,
    fontSubFamily: 'Regular',
    uniqueSubFamily: family,
    fullName: family,
    postScriptName: family,
  };
  return Font.create()
    .set({ ...font, name })
    .write({ type: 'ttf', toBuffer: true });
}
