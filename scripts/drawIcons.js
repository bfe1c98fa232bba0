// Draws the app's icon and splash from 芽芽's shapes. Run it after changing them.
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { BODY, EYES, MOUTHS, POSES } from '../src/components/hostDrawing.js';
import { colors } from '../src/theme/index.js';

const attribute = ([name, value]) => `${name.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`)}="${value}"`;
const host = [...POSES.point.arms, ...BODY, ...EYES.open, ...MOUTHS.open]
  .map((shape) => `<path ${Object.entries(shape).map(attribute).join(' ')}/>`)
  .join('');

function draw(name, margin, background) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-margin} ${-margin} ${side} ${side}">${host}</svg>`;
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), new Resvg(svg, { background }).render().asPng());
}

draw('icon', 12, colors.mustard);
// Also Android's adaptive icon, whose outer third may be cropped.
draw('splash', 36);
