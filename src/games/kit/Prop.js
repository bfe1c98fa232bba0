import { Loop } from './motion.js';
import { At, Sprite } from './scenery.js';

/** A picture that stands in a scene, still or with a Loop's `motion`. */
export function Prop({ name, x, y, size, z, ...motion }) {
  const sprite = <Sprite name={name} size={size} />;
  return (
    <At x={x} y={y} w={size} z={z}>
      {motion.to ? <Loop {...motion}>{sprite}</Loop> : sprite}
    </At>
  );
}
