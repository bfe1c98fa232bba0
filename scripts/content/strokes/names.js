import order from 'cnchar-order';

const distance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);
const extent = (values) => Math.max(...values) - Math.min(...values);
const tallness = (median) => extent(median.map(([, y]) => y)) / extent(median.map(([x]) => x));

// How long the stroke runs after its top right corner, against how long before it.
function tailShare(median) {
  const reach = ([x, y]) => x - 0.3 * y;
  const corner = median.reduce((best, point) => (reach(point) > reach(best) ? point : best));
  return distance(corner, median.at(-1)) / distance(median[0], corner);
}

function hookOrSweep({ median, nameAt }) {
  const [previous, next] = [nameAt(-1), nameAt(1)];
  if (next === '竖钩') {
    // Schools call the first stroke of 子 and 了 横撇, however short its tail. 尔 and 予 have a true hook.
    const isHook =
      (previous === '撇' && ['撇', '点'].includes(nameAt(2))) || (previous === '点' && nameAt(-2) === '横撇');
    return isHook ? '横钩' : '横撇';
  }
  // 饣 and 欠 are drawn narrow, which makes their hooks look long.
  const longestHook = (previous === '撇' && { 竖提: 1.2, 撇: 0.8 }[next]) || 0.55;
  // The top of 予, 甬 and 令 is followed by a dot.
  const isOverDot = next === '点' && tailShare(median) > 0.35;
  return tailShare(median) > longestHook || isOverDot ? '横撇' : '横钩';
}

// cnchar-order gives some pairs of strokes one code. The drawn shape and its neighbours tell them apart.
const BY_CODE = {
  b: ({ glyph }) => ('四西洒晒牺醉醒酸酷酱酒配醋酬酥酪酿酌栖尊蹲遵'.includes(glyph) ? '竖弯' : '竖折'),
  d: () => '点',
  e: hookOrSweep,
  o: ({ glyph }) => ('飞气汽氧氛风枫飘疯讽凤凰佩迅讯'.includes(glyph) ? '横斜钩' : '横折弯钩'),
  // cnchar-order has a 撇 for the upright of 德's 十.
  s: ({ glyph, nameAt }) => (glyph === '德' && nameAt(-1) === '横' ? '竖' : '撇'),
  v: ({ glyph }) => (glyph === '凹' ? '横折折' : '横折弯'),
  w: ({ nameAt }) => (nameAt(1) === '竖' ? '横撇弯钩' : '横折折折钩'),
  x: ({ nameAt }) => (nameAt(1) === '点' ? '竖折撇' : '竖折折'),
  y: ({ median, nameAt }) => (nameAt(-1) === '点' && tallness(median) < 1 ? '卧钩' : '斜钩'),
};

// The school name of each stroke, or nulls where the glyph's order is not known.
export function nameStrokes(glyph, medians) {
  const { orders, strokeTable } = order.dict;
  const codes = [...(orders[glyph] ?? '')];
  if (codes.length !== medians.length) return medians.map(() => null);
  const rough = codes.map((code) => strokeTable[code].name.match(/\p{Script=Han}+/u)[0]);
  return codes.map(
    (code, index) =>
      BY_CODE[code]?.({ glyph, median: medians[index], nameAt: (step) => rough[index + step] }) ?? rough[index],
  );
}
