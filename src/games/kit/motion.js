import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { useBoard } from './boardContext.js';

const OVERSHOOT = cubicBezier(0.3, 1.3, 0.6, 1);

const styleOf = ({ x = 0, y = 0, turn = 0, scale = 1, scaleX = 1, opacity = 1 }, unit) => ({
  opacity,
  transform: [{ translateX: x * unit }, { translateY: y * unit }, { rotate: `${turn}deg` }, { scale }, { scaleX }],
});

function Keyframes({ from, to, ms, delay, timing, children }) {
  const { unit } = useBoard();
  const animation = !useReducedMotion() && {
    animationName: { from: styleOf(from, unit), to: styleOf(to, unit) },
    animationDuration: ms,
    animationDelay: delay,
    animationFillMode: 'backwards',
    ...timing,
  };
  return <Animated.View style={[styles.centred, animation]}>{children}</Animated.View>;
}

/** Arrives once from a pose: `{ x, y, turn, scale, scaleX, opacity }`, in units and degrees. */
export function Enter({ from = { scale: 0 }, ms = 420, delay = 0, children }) {
  return (
    <Keyframes from={from} to={{}} ms={ms} delay={delay} timing={{ animationTimingFunction: OVERSHOOT }}>
      {children}
    </Keyframes>
  );
}

/** Moves between two poses for ever: there and back, or `oneWay`. */
export function Loop({ from = {}, to, ms = 1600, delay = 0, oneWay = false, children }) {
  const timing = {
    animationIterationCount: 'infinite',
    animationDirection: oneWay ? 'normal' : 'alternate',
    animationTimingFunction: oneWay ? 'linear' : 'ease-in-out',
  };
  return (
    <Keyframes from={from} to={to} ms={ms} delay={delay} timing={timing}>
      {children}
    </Keyframes>
  );
}

/** Glides to the pose `to` whenever it changes. */
export function Glide({ to, ms = 500, delay = 0, children }) {
  const { unit } = useBoard();
  const transition = !useReducedMotion() && {
    transitionProperty: ['transform', 'opacity'],
    transitionDuration: ms,
    transitionDelay: delay,
    transitionTimingFunction: 'ease-in-out',
  };
  return <Animated.View style={[styles.centred, styleOf(to, unit), transition]}>{children}</Animated.View>;
}

/** True once `condition` has held for `ms`: the second beat of a little scene. */
export function useAfter(condition, ms) {
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setWaited(true), ms);
    return () => {
      clearTimeout(timer);
      setWaited(false);
    };
  }, [condition, ms]);
  return condition && waited;
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
