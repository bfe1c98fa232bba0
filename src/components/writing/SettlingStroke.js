import { useEffect, useMemo } from 'react';
import { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { spaceEvenly } from '../../learning/polyline';
import { colors } from '../../theme';
import { AnimatedPath, Layer } from './Layer';
import { pathThrough, PEN } from './paths';

const SETTLE_MS = 460;
const SPARKS = 8;

function sparksAround([x, y], spread) {
  'worklet';
  let path = '';
  for (let spark = 0; spark < SPARKS; spark++) {
    const angle = (2 * Math.PI * spark) / SPARKS;
    const at = (reach) => `${Math.round(x + reach * Math.cos(angle))} ${Math.round(y + reach * Math.sin(angle))}`;
    path += `M${at(30 + 100 * spread * spread)}L${at(50 + 85 * spread)}`;
  }
  return path;
}

/** The child's line slides onto the stroke's centre and becomes the true stroke, with sparks where the finger left. */
export function SettlingStroke({ line, stroke }) {
  const goal = useMemo(() => spaceEvenly(stroke.median, line.length), [line, stroke]);
  const settled = useSharedValue(0);
  useEffect(() => {
    settled.set(withTiming(1, { duration: SETTLE_MS }));
  }, [settled]);

  const sliding = useAnimatedProps(() => {
    const share = Math.min(1, settled.get() * 1.5);
    const points = line.map((point, i) => [
      point[0] + (goal[i][0] - point[0]) * share,
      point[1] + (goal[i][1] - point[1]) * share,
    ]);
    return { d: pathThrough(points), strokeOpacity: Math.min(1, 4 * (1 - settled.get())) };
  });
  const appearing = useAnimatedProps(() => ({ fillOpacity: Math.max(0, 2 * settled.get() - 1) }));
  const sparkling = useAnimatedProps(() => ({
    d: sparksAround(line[line.length - 1], settled.get()),
    strokeOpacity: Math.min(1, 6 * (1 - settled.get())),
  }));

  return (
    <Layer>
      <AnimatedPath {...PEN} stroke={colors.host} animatedProps={sliding} />
      <AnimatedPath d={stroke.path} fill={colors.ink} animatedProps={appearing} />
      <AnimatedPath {...PEN} stroke={colors.peach} strokeWidth={16} animatedProps={sparkling} />
    </Layer>
  );
}
