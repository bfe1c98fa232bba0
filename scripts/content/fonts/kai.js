import { readFileSync } from 'node:fs';
import { packageFile } from '../paths.js';
import { writeFont } from './writeFont.js';

// The package splits its mainland face into a few hundred web fonts, and its stylesheet says which holds what.
const FOLDER = packageFile('lxgw-wenkai-screen-web/lxgwwenkaigbscreen');

function groupByShard(codePoints) {
  const waiting = new Set(codePoints);
  const faces = readFileSync(`${FOLDER}/result.css`, 'utf8').matchAll(
    /url\("\.\/([^"]+)"\).*?unicode-range:([^;}]+)/gs,
  );
  return [...faces]
    .map(([, shard, ranges]) => {
      const wanted = [];
      for (const range of ranges.split(',')) {
        const [first, last = first] = range
          .trim()
          .slice(2)
          .split('-')
          .map((hex) => parseInt(hex, 16));
        for (let code = first; code <= last; code++) if (waiting.delete(code)) wanted.push(code);
      }
      return { path: `${FOLDER}/${shard}`, codePoints: wanted };
    })
    .filter((shard) => shard.codePoints.length > 0);
}

export async function makeKai(build, codePoints) {
  const fonts = await build.mapInWorkers('fonts/readFont', groupByShard(codePoints));
  const glyphs = fonts.flatMap((font) => font.glyf.slice(1));
  const held = new Set(glyphs.flatMap((glyph) => glyph.unicode));
  return {
    bytes: writeFont({ ...fonts[0], glyf: [fonts[0].glyf[0], ...glyphs] }, 'ZiyaKai'),
    missing: codePoints.filter((code) => !held.has(code)),
  };
}
