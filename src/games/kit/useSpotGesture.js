import { useContext, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TouchContext, useBoard } from './boardContext.js';

const DRAG_FROM_DP = 6;
const WOBBLE_UNITS = 22;
const SLOWEST_TAP_MS = 5000;

/** Each spot has a gesture of its own, so a hand resting elsewhere on the screen blocks nothing. */
export function useSpotGesture({ box, position, drags, stays, ...handlers }) {
  const { unit } = useBoard();
  const { palms } = useContext(TouchContext);
  const { id, x, y, w, h } = box;
  const grip = useSharedValue(null);
  const path = useSharedValue([]);
  // The UI thread gets a render's callbacks late, and an old one would make its move in a turn that is over.
  const latest = useRef(handlers);
  latest.current = handlers;

  const hold = (held) => latest.current.onHold(held);
  const drop = (points) => latest.current.onDrop(points);
  const begin = () => palms.down(id, Date.now());
  const end = () => palms.up(id);
  const tapUnlessPalm = () => !palms.isPalm(id, Date.now()) && latest.current.onTap(grip.get());

  const tap = Gesture.Tap()
    .maxDuration(SLOWEST_TAP_MS)
    .onBegin(() => scheduleOnRN(begin))
    .onEnd((event, lifted) => lifted && scheduleOnRN(tapUnlessPalm))
    .onFinalize(() => scheduleOnRN(end));

  const pointOf = (event) => {
    'worklet';
    const start = grip.get();
    return {
      x: start.x + (event.absoluteX - start.screenX) / unit,
      y: start.y + (event.absoluteY - start.screenY) / unit,
    };
  };

  const pan = Gesture.Pan()
    .enabled(drags)
    .minDistance(DRAG_FROM_DP)
    .onBegin((event) => {
      const start = stays ? { x: x - w / 2 + event.x / unit, y: y - h / 2 + event.y / unit } : position.get();
      grip.set({ x: start.x, y: start.y, screenX: event.absoluteX, screenY: event.absoluteY });
      path.set([{ x: start.x, y: start.y }]);
    })
    .onStart(() => scheduleOnRN(hold, true))
    .onUpdate((event) => {
      position.set(pointOf(event));
      path.set([...path.get(), pointOf(event)]);
    })
    .onEnd((event, lifted) => {
      const points = [...path.get(), pointOf(event)];
      const wobbled = points.every((point) => Math.hypot(point.x - points[0].x, point.y - points[0].y) < WOBBLE_UNITS);
      if (lifted && wobbled) scheduleOnRN(tapUnlessPalm);
      if (lifted && !wobbled) scheduleOnRN(drop, points);
      scheduleOnRN(hold, false);
    });

  return Gesture.Race(pan, tap);
}
