import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pictureKey } from '../../../src/course/keys.js';
import { decodeText } from '../build/parseYaml.js';
import { packageFile } from '../paths.js';
import { outlinedSvg } from './outline.js';

export function openPictures(build) {
  const { icons, aliases } = JSON.parse(
    readFileSync(packageFile('@iconify-json/fluent-emoji-flat/icons.json'), 'utf8'),
  );
  const drawings = new Map(build.list('assets/pictures', '.svg').map((file) => [basename(file, '.svg'), file]));

  function readDrawing(file) {
    const svg = decodeText(readFileSync(join(build.root, file)));
    return (
      svg
        .match(/<svg[^>]*>(.*)<\/svg>/s)?.[1]
        .replace(/\s+/g, ' ')
        .trim() ?? null
    );
  }

  const pictureBody = (name) =>
    drawings.has(name) ? readDrawing(drawings.get(name)) : (icons[aliases[name]?.parent ?? name]?.body ?? null);

  function usePicture(name, at) {
    const key = pictureKey(name);
    if (build.media.has(key)) return key;
    const body = pictureBody(name);
    if (body)
      return build.emit(
        key,
        build.cached('pictures', body, () => outlinedSvg(body)),
      );
    build.report(at, `no picture "${name}" in Fluent Emoji or assets/pictures`);
    return null;
  }

  return { readDrawing, pictureBody, usePicture };
}
