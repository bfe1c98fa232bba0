import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addLine, BLANK_PAGE, MISSES_BEFORE_HINT, resultOf } from '../../learning/writing';
import { feedback } from '../../services/feedback';
import { useLearner } from '../../stores/learner';
import { outline, sizes, spacing } from '../../theme';
import { Confetti } from '../Confetti';
import { Panel } from '../Panel';
import { PromptBar } from '../PromptBar';
import { useAfterPause } from '../useAfterPause';
import { useBox } from '../useBox';
import { useLine } from '../useLine';
import { useStopwatch } from '../useStopwatch';
import { GridLines } from './GridLines';
import { InkPad } from './InkPad';
import { useDemonstration } from './useDemonstration';
import { WritingCue } from './WritingCue';
import { DemonstrationSheet, WritingSheet } from './WritingSheet';

const ADMIRE_MS = 1300;
const CUE_ROOM = sizes.childTarget + 2 * spacing.lg;

function momentOf({ page, finished, demonstrating, guide }) {
  if (finished) return resultOf(page).correct ? 'praise' : 'finished';
  if (demonstrating) return 'watch';
  if (page.misses === MISSES_BEFORE_HINT) return 'hint';
  if (page.reason === null) return page.tries === 0 ? guide : 'next';
  return guide === 'memory' && ['start', 'tap', 'astray', 'order'].includes(page.reason) ? 'think' : page.reason;
}

function WritingPrompt({ moment, card, stroke, guide, terse }) {
  const { t } = useTranslation('write');
  const text = useLine(`write:say.${moment}`);
  if (moment === 'next' && guide !== 'memory') {
    const named = t(guide === 'guided' ? 'say.fromDot' : 'say.nextNamed', { name: stroke.name });
    return <PromptBar text={named} speech={stroke.name} mood="point" />;
  }
  const speech = {
    guided: [card, text],
    outline: terse ? card : [card, text],
    memory: [text, card, card.words[0]],
    next: card,
    praise: terse ? card : [card, text],
  };
  const mood = { praise: 'cheer', watch: 'point' }[moment] ?? (moment in speech ? 'point' : 'encourage');
  return <PromptBar text={text} speech={speech[moment]} mood={mood} />;
}

/**
 * One character to write, stroke by stroke. `onWritten` has the result at once and `onDone` after a moment to
 * admire it. `footer` sits between the square and the prompt.
 */
export function WritingTask({ card, guide, demonstrate, footer, onWritten, onDone }) {
  const { t } = useTranslation('write');
  const { band, showPinyin } = useLearner();
  const { strokes } = card;
  const [box, onLayout] = useBox();
  const [page, setPage] = useState(BLANK_PAGE);
  // Two quick lines can arrive before React has drawn the first.
  const latestPage = useRef(page);
  const demonstration = useDemonstration(strokes, demonstrate);
  const result = useRef(null);
  const lap = useStopwatch();

  const written = page.ink.length;
  const finished = written === strokes.length;
  const demonstrating = demonstration.shown !== null;
  const moment = momentOf({ page, finished, demonstrating, guide });
  useAfterPause(finished, ADMIRE_MS, () => onDone(result.current));

  function takeLine(points) {
    const before = latestPage.current;
    if (before.ink.length === strokes.length) return;
    const after = addLine(
      before,
      points,
      strokes.map(({ median }) => median),
    );
    if (after.reason !== 'tap')
      feedback(after.reason ? 'wrong' : after.ink.length === strokes.length ? 'right' : 'stroke');
    latestPage.current = after;
    setPage(after);
    if (after.ink.length < strokes.length) return;
    result.current = { ...resultOf(after), durationMs: lap() };
    onWritten?.(result.current);
  }

  const side = box && Math.floor(Math.min(box.width - 2 * spacing.lg, box.height - CUE_ROOM));
  const size = side - 2 * outline.borderWidth;
  return (
    <View testID={`writing-${guide}`} style={styles.fill}>
      <View onLayout={onLayout} style={styles.desk}>
        <WritingCue
          card={card}
          fromMemory={guide === 'memory'}
          showPinyin={showPinyin}
          onDemonstrate={demonstration.play}
        />
        {box && (
          <Panel testID={`square-${card.glyph}`} style={{ width: side, height: side }}>
            <GridLines />
            {demonstrating ? (
              <DemonstrationSheet strokes={strokes} shown={demonstration.shown} />
            ) : (
              <WritingSheet strokes={strokes} page={page} guide={guide} size={size} />
            )}
            <InkPad
              size={size}
              label={t('square', { written, total: strokes.length })}
              enabled={!finished}
              onTouch={demonstration.stop}
              onLine={takeLine}
            />
          </Panel>
        )}
        {moment === 'praise' && <Confetti />}
      </View>
      {footer}
      <WritingPrompt
        key={page.tries}
        moment={moment}
        card={card}
        stroke={strokes[written]}
        guide={guide}
        terse={band === 'older'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  desk: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
});
