import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline';
import { Picture } from '../Picture';
import { actorFrame } from './frames';
import { pathsOf } from './paint';

function styleOf({ x, y, scale, opacity, turn }, size) {
  'worklet';
  const unit = size / GRID;
  return {
    opacity,
    transform: [{ translateX: x * unit }, { translateY: y * unit }, { scale }, { rotate: `${turn}deg` }],
  };
}

function Figure({ actor, card, size }) {
  if (actor.picture) return <Picture name={actor.picture} size={size} style={actor.flip && styles.flipped} />;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID} ${GRID}`}>
      {pathsOf(actor, card).map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}

/** A picture or a form's true outline, following the story. */
export function Actor({ actor, card, size, position }) {
  const { poses } = actor;
  const isPicture = Boolean(actor.picture);
  const posed = useAnimatedStyle(() => styleOf(actorFrame(poses, isPicture, position.get()), size));
  return (
    <Animated.View testID="evolution-actor" style={[styles.layer, posed]}>
      <Figure actor={actor} card={card} size={size} />
    </Animated.View>
  );
}

/** One stop, small and unmoving. */
export function Still({ story, index, card, size }) {
  return (
    <View style={{ width: size, height: size }}>
      {story.actors.map((actor, key) => {
        const frame = actorFrame(actor.poses, Boolean(actor.picture), index);
        return (
          frame.opacity === 1 && (
            <View key={key} style={[styles.layer, styleOf(frame, size)]}>
              <Figure actor={actor} card={card} size={size} />
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  flipped: { transform: [{ scaleX: -1 }] },
});
