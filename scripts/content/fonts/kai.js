import { readFileSync } from 'node:fs';
import { packageFile } from '../paths.js';
import { readFont, writeFont } from './truetype.js';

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
      return { shard, wanted };
    })
    .filter(({ wanted }) => wanted.length > 0);
}

export async function makeKai(build, codePoints) {
  const shards = groupByShard(codePoints);
  const fonts = [];
  for (const { shard, wanted } of shards) {
    fonts.push(await build.cached('fonts/shards', [shard, wanted], () => readFont(`${FOLDER}/${shard}`, wanted)));
    build.progress(fonts.length, shards.length);
  }
  const glyphs = fonts.flatMap((font) => font.glyf.slice(1));
  const held = new Set(glyphs.flatMap((glyph) => glyph.unicode));
  return {
    bytes: writeFont({ ...fonts[0], glyf: [fonts[0].glyf[0], ...glyphs] }, 'ZiyaKai'),
    missing: codePoints.filter((code) => !held.has(code)),
  };
}
