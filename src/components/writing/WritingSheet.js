import { Path } from 'react-native-svg';
import { MISSES_BEFORE_HINT } from '../../learning/writing';
import { colors } from '../../theme';
import { useStillness } from '../useStillness';
import { BrushStroke } from './BrushStroke';
import { Layer } from './Layer';
import { SettlingStroke } from './SettlingStroke';
import { StrokeGuide } from './StrokeGuide';

function Strokes({ strokes, color, testID }) {
  return (
    <Layer testID={testID}>
      {strokes.map(({ path }) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Layer>
  );
}

export function DemonstrationSheet({ strokes, shown, size }) {
  return (
    <>
      <Strokes strokes={strokes} color={colors.faint} />
      <Strokes strokes={strokes.slice(0, Math.max(0, shown))} color={colors.ink} />
      {strokes[shown] && <BrushStroke key={shown} testID="stroke-demonstration" stroke={strokes[shown]} size={size} />}
    </>
  );
}

/** What is written so far, and as much help with the next stroke as the guide and the misses call for. */
export function WritingSheet({ strokes, page, guide, size }) {
  const still = useStillness(page.tries);
  const written = page.ink.length;
  const next = strokes[written];
  const lastLine = page.ink.at(-1);
  const hinted = page.misses >= MISSES_BEFORE_HINT;
  const outlined = guide !== 'memory';
  const led = guide === 'guided' || (outlined && still);
  const dotted = led || hinted || still || (outlined && page.reason !== null);

  return (
    <>
      {outlined && <Strokes testID="stroke-outline" strokes={strokes} color={colors.faint} />}
      {next && (led || hinted) && <Strokes strokes={[next]} color={colors.blush} />}
      <Strokes strokes={strokes.slice(0, lastLine ? written - 1 : written)} color={colors.ink} />
      {lastLine && <SettlingStroke key={`settling${written}`} line={lastLine} stroke={strokes[written - 1]} />}
      {hinted && <BrushStroke repeat testID="stroke-hint" stroke={next} size={size} />}
      {next && dotted && <StrokeGuide key={`guide${written}`} stroke={next} size={size} moving={led && !hinted} />}
    </>
  );
}
