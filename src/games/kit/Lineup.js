import { spread } from './geometry.js';
import { Enter, Loop } from './motion.js';
import { At, Zoom } from './scenery.js';

const LARGEST_ZOOM = 1.5;
const HEADROOM = 14;
const HOP = { from: { y: 4, turn: -6 }, to: { y: -12, turn: 6 }, ms: 360 };

/**
 * A finale's dancers: one of `w` by `h` for each of `items`, as large as fits between `top` and `bottom`.
 * They come one by one out of the `source` point, or grow where they stand.
 */
export function Lineup({ items, w, h = w, top, bottom, source, dance = HOP, delay = 0, z, children }) {
  const { zoom, places } = spread(items.length, { w, h }, { top: top + HEADROOM, bottom }, LARGEST_ZOOM);
  return places.map(({ x, y }, index) => (
    <At key={index} x={x} y={y} w={w * zoom} h={h * zoom} z={z}>
      <Enter
        from={{ scale: 0, ...(source && { x: source.x - x, y: source.y - y }) }}
        ms={600}
        delay={delay + index * 90}
      >
        <Loop {...dance} delay={index * 120}>
          <Zoom by={zoom}>{children(items[index], index)}</Zoom>
        </Loop>
      </Enter>
    </At>
  ));
}
