import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { starsFor } from '../../learning/rewards';
import { addLine, BLANK_PAGE, resultOf } from '../../learning/writing';
import { feedback } from '../../services/feedback';
import { outline, sizes, spacing } from '../../theme';
import { Confetti } from '../Confetti';
import { Panel } from '../Panel';
import { PopIn } from '../PopIn';
import { Stars } from '../Stars';
import { useAfterPause } from '../useAfterPause';
import { useBox } from '../useBox';
import { useStopwatch } from '../useStopwatch';
import { GridLines } from './GridLines';
import { InkPad } from './InkPad';
import { StrokeOrder } from './StrokeOrder';
import { useDemonstration } from './useDemonstration';
import { WritingCue } from './WritingCue';
import { WritingPrompt } from './WritingPrompt';
import { DemonstrationSheet, WritingSheet } from './WritingSheet';

const ADMIRE_MS = 1700;
const TALLEST_CUE = 96;
const STRIP = { least: 36, most: 56 };
const WIDEST_DESK = 720;
const NOTES = 5;

/** The strokes of a character climb a scale, and the last one resolves it. */
function soundOf({ ink, reason }, strokeCount) {
  if (reason) return 'wrong';
  return ink.length === strokeCount ? 'right' : `stroke${Math.floor((NOTES * (ink.length - 1)) / (strokeCount - 1))}`;
}

function layOut({ width, height }) {
  const side = Math.floor(Math.min(width, WIDEST_DESK, height - sizes.childTarget) - 2 * spacing.lg);
  const cue = Math.min(TALLEST_CUE, height - side - 2 * spacing.lg);
  const strip = Math.min(STRIP.most, Math.floor(height - side - cue - 3 * spacing.lg));
  return { side, size: side - 2 * outline.borderWidth, cue, strip };
}

/**
 * One character to write, stroke by stroke. `onWritten` has the result at once and `onDone` after a moment to
 * admire it. `footer` sits between the square and the prompt.
 */
export function WritingTask({ card, guide, demonstrate, footer, onWritten, onDone }) {
  const { t } = useTranslation('write');
  const { strokes } = card;
  const [box, onLayout] = useBox();
  const [page, setPage] = useState(BLANK_PAGE);
  // Two quick lines can arrive before React has drawn the first.
  const latestPage = useRef(page);
  const { shown, play, stop } = useDemonstration(strokes, demonstrate);
  const lap = useStopwatch();

  const written = page.ink.length;
  const result = written === strokes.length ? resultOf(page) : null;
  useAfterPause(Boolean(result), ADMIRE_MS, onDone);

  function takeLine(points) {
    const before = latestPage.current;
    if (before.ink.length === strokes.length) return;
    const medians = strokes.map(({ median }) => median);
    const after = addLine(before, points, medians);
    const touchedOnly = after.reason === 'tap';
    if (after === before || (touchedOnly && shown !== null)) return;
    if (!touchedOnly) feedback(soundOf(after, strokes.length));
    latestPage.current = after;
    setPage(after);
    if (after.ink.length === strokes.length) onWritten?.({ ...resultOf(after), durationMs: lap() });
  }

  const { side, size, cue, strip } = box ? layOut(box) : {};
  return (
    <View testID={`writing-${guide}`} style={styles.fill}>
      <View onLayout={onLayout} style={styles.desk}>
        {box && (
          <>
            {result?.correct ? (
              <PopIn>
                <Stars count={starsFor({ write: result.score })} size={cue} />
              </PopIn>
            ) : (
              <WritingCue card={card} fromMemory={guide === 'memory'} height={cue} onDemonstrate={play} />
            )}
            <Panel testID={`square-${card.glyph}`} style={{ width: side, height: side }}>
              <GridLines />
              {shown === null ? (
                <WritingSheet strokes={strokes} page={page} guide={guide} size={size} />
              ) : (
                <DemonstrationSheet strokes={strokes} shown={shown} size={size} />
              )}
              <InkPad
                size={size}
                label={t('square', { written, total: strokes.length })}
                enabled={!result}
                onBegin={stop}
                onLine={takeLine}
              />
            </Panel>
            {strip >= STRIP.least && (
              <View style={{ height: strip + 2 * outline.borderWidth }}>
                {guide !== 'memory' && (
                  <StrokeOrder strokes={strokes} current={shown ?? written} width={side} size={strip} />
                )}
              </View>
            )}
          </>
        )}
        {result?.correct && <Confetti />}
      </View>
      {footer}
      {/* The key has the same words said again, as for two 横 in a row. */}
      <WritingPrompt key={`${page.tries} ${shown}`} card={card} page={page} guide={guide} shown={shown} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  desk: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
