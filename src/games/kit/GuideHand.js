import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HintHand } from '../../components/HintHand';
import { TouchContext, useBoard } from './boardContext.js';
import { useAfter } from './motion.js';

const SETTLE_MS = 600;
const EACH_MOVE_MS = 2000;

function routeOf({ from, to, trace }, boxes) {
  if (!trace) return [from, to].filter(Boolean).map((id) => boxes.get(id));
  const { x, y, w, h } = boxes.get(trace.on);
  return trace.points.map(([across, down]) => ({
    x: x + (across - 0.5) * w,
    y: y + (down - 0.5) * h,
  }));
}

/** Acts out each of `moves` in turn. */
export function GuideHand({ moves }) {
  const { unit } = useBoard();
  const { boxes } = useContext(TouchContext);
  const [shown, setShown] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setShown((count) => count + 1), EACH_MOVE_MS);
    return () => clearInterval(timer);
  }, []);
  if (!useAfter(true, SETTLE_MS)) return null;

  const index = shown % moves.length;
  const [from, ...onward] = routeOf(moves[index], boxes).map(({ x, y }) => ({ x: x * unit, y: y * unit }));
  return (
    <View testID="game-hand" style={[StyleSheet.absoluteFill, styles.layer]}>
      <HintHand key={index} from={from} via={onward.slice(0, -1)} to={onward.at(-1)} />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { zIndex: 30, pointerEvents: 'none' } });
