import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pictureKey } from '../../../src/course/keys.js';
import { packageFile } from '../paths.js';
import { remember } from '../remember.js';
import { outlinedSvg } from './outline.js';

const FOLDER = 'assets/pictures';
const SVG = /<svg([^>]*)>(.*)<\/svg>/s;
const VIEW_BOX = 'viewBox="0 0 32 32"';

const { icons, aliases } = JSON.parse(readFileSync(packageFile('@iconify-json/fluent-emoji-flat/icons.json'), 'utf8'));

export function openPictures(build) {
  const drawings = new Map(build.list(FOLDER, ['.svg']).map((file) => [basename(file, '.svg'), file]));

  const readDrawing = remember((file) => {
    const [, head = '', body = ''] = readFileSync(join(build.root, file), 'utf8').match(SVG) ?? [];
    if (file.startsWith(FOLDER) && !head.includes(VIEW_BOX)) {
      build.report({ file, line: 1 }, `a picture is an SVG with ${VIEW_BOX}`);
    }
    return body.replace(/\s+/g, ' ').trim();
  });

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
