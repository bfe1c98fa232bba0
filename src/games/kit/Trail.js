import Animated, { useAnimatedProps, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useBoard } from './boardContext.js';
import { At, Drawing } from './scenery.js';

const GrowingPath = Animated.createAnimatedComponent(Path);

/** The line that a Spot's `position` has taken since this was mounted. */
export function Trail({ position, color, thickness }) {
  const { width, height } = useBoard();
  const path = useSharedValue('');
  useAnimatedReaction(
    () => position.get(),
    ({ x, y }, before) => {
      if (before) path.set(`${path.get() || `M${x} ${y}`}L${x} ${y}`);
    },
  );
  const drawn = useAnimatedProps(() => ({ d: path.get() || 'M0 0' }));
  return (
    <At x={width / 2} y={height / 2} w={width} h={height} z={10}>
      <Drawing w={width} h={height}>
        <GrowingPath animatedProps={drawn} fill="none" stroke={color} strokeWidth={thickness} />
      </Drawing>
    </At>
  );
}
