import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { feedback } from '../../services/feedback';
import { voice } from '../../services/voice';
import { TouchContext, useBoard } from './boardContext.js';
import { Halo } from './Halo.js';
import { isRuledOut } from './touches.js';
import { useSpotGesture } from './useSpotGesture.js';

const SNAP = { duration: 300, dampingRatio: 0.8 };
const SHAKE = [-7, 6, -4, 0];
const ACTIVATE = [{ name: 'activate' }];

/**
 * Anything that a move names, centred on `x, y`. The open moves decide whether it is tapped, dragged or dropped on,
 * and it springs to wherever the view puts it. docs/games.md lists the options.
 */
export function Spot({ id, label, x, y, w, h = w, children, ...options }) {
  const { z = 1, radius, scale = 1, heldScale = scale * 1.1, say, onTrace, stays = Boolean(onTrace) } = options;
  const { unit } = useBoard();
  const { boxes, moves, selected, hint, missed, tap, lift, drop } = useContext(TouchContext);
  const [drag, setDrag] = useState({ held: false });
  const ownPosition = useSharedValue({ x, y });
  const position = options.position ?? ownPosition;
  const size = useSharedValue(scale);
  const tilt = useSharedValue(0);

  const inPlay = moves.some((move) => [move.from, move.to, move.trace?.on].includes(id));
  const lastMiss = missed.at(-1);
  const raised = drag.held || selected === id;
  const hinted = hint?.from === id || hint?.to === id;
  const invited =
    options.invites !== false &&
    !hint &&
    moves.some((move) => move.from === selected && move.to === id && move.result !== 'step');

  useEffect(() => {
    boxes.set(id, { id, x, y, w, h, say });
    return () => boxes.delete(id);
  }, [boxes, id, x, y, w, h, say]);
  useEffect(() => {
    if (!drag.held) position.set(stays ? { x, y } : withSpring({ x, y }, SNAP));
  }, [drag, position, stays, x, y]);
  useEffect(() => {
    size.set(withSpring(raised && !stays ? heldScale : scale, SNAP));
  }, [heldScale, raised, scale, size, stays]);
  useEffect(() => {
    if (lastMiss?.from !== id && lastMiss?.to !== id) return;
    tilt.set(withSequence(...SHAKE.map((degrees) => withTiming(degrees, { duration: 80 }))));
  }, [id, lastMiss, tilt]);

  const announce = () => {
    feedback('tap');
    if (say) voice.say(say);
  };
  const onTap = () => tap(id, announce);
  const gesture = useSpotGesture({
    box: { id, x, y, w, h },
    position,
    stays,
    drags: Boolean(onTrace) || moves.some((move) => move.from === id && move.to),
    onTap: options.onTouch ?? onTap,
    onHold(held) {
      setDrag({ held });
      options.onHold?.(held);
      if (!onTrace) lift(held ? id : null);
      if (held) announce();
    },
    onDrop: (points) => (onTrace ? onTrace(points) : drop(id, points.at(-1))),
  });

  const placed = useAnimatedStyle(() => {
    const centre = stays ? { x, y } : position.get();
    return { transform: [{ translateX: (centre.x - w / 2) * unit }, { translateY: (centre.y - h / 2) * unit }] };
  });
  const posed = useAnimatedStyle(() => ({ transform: [{ scale: size.get() }, { rotate: `${tilt.get()}deg` }] }));
  const frame = { width: w * unit, height: h * unit, zIndex: raised && !stays ? 20 : z };
  const access = inPlay && {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: onTap,
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID={`spot-${id}`}
        style={[styles.spot, frame, !inPlay && !options.onTouch && styles.inert, placed]}
        {...access}
      >
        {(hinted || invited || (selected === id && !drag.held)) && (
          <Halo w={w} h={h} radius={radius} strong={!invited} />
        )}
        <View style={[styles.content, isRuledOut(id, moves, missed) && styles.ruledOut]}>
          <Animated.View style={posed}>{children}</Animated.View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', left: 0, top: 0 },
  inert: { pointerEvents: 'none' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ruledOut: { opacity: 0.45 },
});
