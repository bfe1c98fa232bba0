import { Resvg } from '@resvg/resvg-js';

// One byte a pixel, 1 where a square drawing has paint.
export function maskOf(svg, size) {
  const { pixels } = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  }).render();
  const mask = new Uint8Array(size * size);
  for (let i = 0; i < mask.length; i++) mask[i] = pixels[i * 4 + 3] > 100 ? 1 : 0;
  return mask;
}

export function paintedPixels(mask) {
  const painted = [];
  for (let i = 0; i < mask.length; i++) if (mask[i]) painted.push(i);
  return painted;
}

// Each painted pixel's chamfer distance to the paper. The mask's border must be blank.
export function depthsOf(mask, size) {
  const depths = new Float32Array(mask.length);
  const painted = paintedPixels(mask);
  const through = (i, way) =>
    Math.min(
      depths[i + way] + 1,
      depths[i + way * size] + 1,
      depths[i + way * size - 1] + Math.SQRT2,
      depths[i + way * size + 1] + Math.SQRT2,
    );
  for (const i of painted) depths[i] = through(i, -1);
  for (const i of painted.reverse()) depths[i] = Math.min(depths[i], through(i, 1));
  return depths;
}

function isPeelable(mask, i, size, pass) {
  const n = mask[i - size];
  const ne = mask[i - size + 1];
  const e = mask[i + 1];
  const se = mask[i + size + 1];
  const s = mask[i + size];
  const sw = mask[i + size - 1];
  const w = mask[i - 1];
  const nw = mask[i - size - 1];
  const crossings = (!n & (ne | e)) + (!e & (se | s)) + (!s & (sw | w)) + (!w & (nw | n));
  const sides = Math.min((nw | n) + (ne | e) + (se | s) + (sw | w), (n | ne) + (e | se) + (s | sw) + (w | nw));
  const sheltered = pass % 2 ? (n | ne | !se) & e : (s | sw | !nw) & w;
  return crossings === 1 && sides >= 2 && sides <= 3 && !sheltered;
}

// Guo-Hall thinning, down to lines one pixel wide.
export function thin(mask, size) {
  const thinned = mask.slice();
  let painted = paintedPixels(mask);
  for (let pass = 0, idle = 0; idle < 2; pass++) {
    const peeled = painted.filter((i) => isPeelable(thinned, i, size, pass));
    for (const i of peeled) thinned[i] = 0;
    painted = painted.filter((i) => thinned[i]);
    idle = peeled.length ? 0 : idle + 1;
  }
  return thinned;
}
