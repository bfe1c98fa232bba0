import { Loop } from './motion.js';
import { At, Sprite } from './scenery.js';

/** Turns slowly in the board's top right corner. */
export function Sun() {
  return (
    <At x={318} y={34} w={56}>
      <Loop oneWay to={{ turn: 360 }} ms={30000}>
        <Sprite name="sun" size={56} />
      </Loop>
    </At>
  );
}
