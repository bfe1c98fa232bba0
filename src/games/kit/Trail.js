import Animated, { useAnimatedProps, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { OverBoard } from './scenery.js';

const GrowingPath = Animated.createAnimatedComponent(Path);

/** The line that a Spot's `position` has taken since this was mounted. */
export function Trail({ position, color, thickness }) {
  const path = useSharedValue('');
  useAnimatedReaction(
    () => position.get(),
    ({ x, y }, before) => {
      if (before) path.set(`${path.get() || `M${x} ${y}`}L${x} ${y}`);
    },
  );
  const drawn = useAnimatedProps(() => ({ d: path.get() || 'M0 0' }));
  return (
    <OverBoard z={10}>
      <GrowingPath animatedProps={drawn} fill="none" stroke={color} strokeWidth={thickness} />
    </OverBoard>
  );
}
