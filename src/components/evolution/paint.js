import { inkTones } from '../../theme/evolution.js';

const penOf = (tone) => ({ fill: 'none', stroke: inkTones[tone], strokeLinecap: 'round', strokeLinejoin: 'round' });

/** The SVG paths of a form at rest. */
export function pathsOf({ outline, pen, width, strokes, tone }, card) {
  const outlines = strokes?.map((index) => card.strokes[index].path) ?? (outline ? [outline] : []);
  const filled = outlines.map((d) => ({ d, fill: inkTones[tone] }));
  return pen ? [{ ...penOf(tone), d: pen, strokeWidth: width }, ...filled] : filled;
}

export const paintOf = (ink) => (ink.widths ? penOf(ink.tone) : { fill: inkTones[ink.tone] });
