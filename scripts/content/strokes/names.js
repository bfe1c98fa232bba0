import order from 'cnchar-order';

export function nameStrokes(glyph, medians) {
  const { orders, strokeTable } = order.dict;
  return medians.map((_, index) => strokeTable[orders[glyph]?.[index]]?.name.split(/[|2]/)[0] ?? null);
}
