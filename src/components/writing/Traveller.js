import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { GRID, spaceEvenly } from '../../learning/polyline';
import { Picture } from '../Picture';

// `share` is of the square's side, and `tip` of the picture's own.
export const HAND = { picture: 'backhand-index-pointing-up', share: 0.16, tip: [0.4, 0.02] };
export const PENCIL = { picture: 'pencil', share: 0.22, tip: [0.1, 0.9] };

const STOPS = 24;
const SHARES = Array.from({ length: STOPS }, (_, stop) => stop / (STOPS - 1));

/** A tool whose tip follows a stroke as the shared value `along` runs from 0 to 1. */
export function Traveller({ tool: { picture, share, tip }, stroke, size, along }) {
  const side = size * share;
  const [xs, ys] = useMemo(() => {
    const stops = spaceEvenly(stroke.median, STOPS);
    return [0, 1].map((axis) => stops.map((stop) => (stop[axis] * size) / GRID - tip[axis] * side));
  }, [side, size, stroke, tip]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(along.get(), SHARES, xs, 'clamp') },
      { translateY: interpolate(along.get(), SHARES, ys, 'clamp') },
    ],
  }));
  return (
    <Animated.View style={[styles.tool, motion]}>
      <Picture name={picture} size={side} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ tool: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
