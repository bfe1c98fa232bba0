import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { forestTints } from '../../theme/games.js';
import { At, Drawing, useBoard } from '../kit';

export const LIGHT = 132;
const BEAM = 200;

function shiftedBy({ x, y }, unit) {
  'worklet';
  return { transform: [{ translateX: (x - LIGHT / 2) * unit }, { translateY: (y - LIGHT / 2) * unit }] };
}

/** A round window that follows `position`. Its children are laid out on the board, and show only inside it. */
export function Light({ position, children }) {
  const { unit } = useBoard();
  const size = LIGHT * unit;
  const following = useAnimatedStyle(() => shiftedBy(position.get(), unit));
  const staying = useAnimatedStyle(() => shiftedBy(position.get(), -unit));
  return (
    <Animated.View
      aria-hidden
      testID="torchlight"
      style={[styles.window, { width: size, height: size, borderRadius: size / 2 }, following]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, staying]}>{children}</Animated.View>
    </Animated.View>
  );
}

/** The torch at `x, y` and its beam, both aimed at `position`. */
export function Torch({ x, y, position }) {
  const aimed = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.atan2(position.get().y - y, position.get().x - x)}rad` }],
  }));
  const stretched = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.hypot(position.get().x - x, position.get().y - y) / BEAM }],
  }));
  return (
    <At x={x} y={y} w={2 * BEAM} h={LIGHT}>
      <Animated.View style={aimed}>
        <Animated.View style={stretched}>
          <Drawing w={2 * BEAM} h={LIGHT}>
            <Path d={`M${BEAM} ${LIGHT / 2}L${2 * BEAM} 0V${LIGHT}Z`} fill={forestTints.beam} stroke="none" />
          </Drawing>
        </Animated.View>
        <At x={BEAM} y={LIGHT / 2} w={64}>
          <Drawing w={64} h={32}>
            <Rect x={18} y={9} width={30} height={14} rx={5} fill={colors.coral} />
            <Path d="M44 9L60 3V29L44 23Z" fill={colors.mustard} />
          </Drawing>
        </At>
      </Animated.View>
    </At>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', left: 0, top: 0, zIndex: 3, overflow: 'hidden', pointerEvents: 'none' },
});
