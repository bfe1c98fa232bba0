import fontEditor from 'fonteditor-core';

const { Font } = fontEditor;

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
