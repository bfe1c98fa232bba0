import order from 'cnchar-order';

const { orders, strokeTable } = order.dict;
const without = (codes, index) => codes.slice(0, index) + codes.slice(index + 1);

// For each character with a stroke taken out, every stroke that makes a character of what is left.
const completions = new Map();
for (const codes of Object.values(orders)) {
  for (const [index, code] of [...codes].entries()) {
    const rest = without(codes, index);
    completions.set(rest, (completions.get(rest) ?? '') + code);
  }
}

// For each stroke of a glyph, the names of other strokes that could make a real character in its stead (天 less its
// first 横 takes a 点, as 太). Only the order of strokes is compared, so the lists err on the long side.
export function findStrokeSwaps(glyph) {
  return [...orders[glyph]].map((own, index) =>
    [...new Set(completions.get(without(orders[glyph], index)))]
      .filter((code) => code !== own)
      .flatMap((code) => strokeTable[code].name.match(/\p{Script=Han}+/gu)),
  );
}
