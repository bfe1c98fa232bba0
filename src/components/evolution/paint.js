import { inkTones } from '../../theme/evolution.js';

const penOf = (tone) => ({ fill: 'none', stroke: inkTones[tone], strokeLinecap: 'round', strokeLinejoin: 'round' });

/** The SVG paths of a form at rest. */
export function pathsOf({ outline, pen, width, strokes, tone }, card) {
  if (pen) return [{ ...penOf(tone), d: pen, strokeWidth: width }];
  const outlines = outline ? [outline] : strokes.map((index) => card.strokes[index].path);
  return outlines.map((d) => ({ d, fill: inkTones[tone] }));
}

export const paintOf = (ink) => (ink.widths ? penOf(ink.tone) : { fill: inkTones[ink.tone] });
