import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { colors, hardShadow, outline, radii } from '../../theme';
import { Glyph } from '../Glyph';
import { HintHand } from '../HintHand';
import { Picture } from '../Picture';
import { PopIn } from '../PopIn';
import { Tap } from '../Tap';
import { FIGURE_SIZE, poseOf } from './view';

/** The touch target that follows one object round the island, with its star or its character. `flat` draws it too. */
export function Figure({ figure, index, frame, motion, label, flat, starred, named, hinted, onPress }) {
  const { unit } = frame;
  const side = FIGURE_SIZE * unit;
  const square = { width: side, height: side };
  const pose = useDerivedValue(() => poseOf(figure, index, motion.get()));

  const standing = useAnimatedStyle(() => {
    const { x, y, depth, scale } = pose.get();
    return {
      zIndex: Math.round(depth) + (starred ? 40 : 10),
      transform: [{ translateX: x * unit }, { translateY: -y * unit - (side * (scale - 1)) / 2 }, { scale }],
    };
  });
  const lifted = useAnimatedStyle(() => ({ transform: [{ translateY: -pose.get().lift * unit }] }));
  const spreading = useAnimatedStyle(() => {
    const spread = starred ? (2 * motion.get().idle) % 1 : 1;
    return { opacity: 1 - spread * spread, transform: [{ scale: 1.1 + 0.35 * spread }] };
  });

  return (
    <Animated.View style={[styles.figure, { left: frame.x - side / 2, top: frame.y - side }, standing]}>
      <Animated.View style={[styles.untouchable, styles.ripple, square, spreading]} />
      <Tap bare quiet testID={`figure-${figure.glyph}`} label={label} onPress={onPress} style={square}>
        <Animated.View style={[square, lifted]}>
          {flat && <Picture name={figure.picture} size={side} style={{ top: figure.foot * side }} />}
          {starred && (
            <PopIn delay={300} style={[styles.star, { bottom: figure.height * side + 2 }]}>
              <Picture name="star" size={side * 0.42} />
            </PopIn>
          )}
        </Animated.View>
        {named && (
          <View style={[styles.name, { width: side * 0.42, height: side * 0.42, bottom: -side * 0.2 }]}>
            <Glyph glyph={figure.glyph} size={side * 0.29} />
          </View>
        )}
      </Tap>
      {hinted && <HintHand from={{ x: side * 0.6, y: side * 0.65 }} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute' },
  untouchable: { pointerEvents: 'none' },
  ripple: { position: 'absolute', borderWidth: 5, borderColor: colors.coral, borderRadius: radii.round },
  star: {
    ...outline,
    position: 'absolute',
    alignSelf: 'center',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.coral,
  },
  name: {
    ...outline,
    ...hardShadow(2),
    position: 'absolute',
    left: -4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.small,
    backgroundColor: colors.white,
  },
});
