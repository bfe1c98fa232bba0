import { StyleSheet, View } from 'react-native';
import { colors, outline, radii, spacing } from '../../theme';
import { clustersOf } from '../../utils/clusters';
import { Glyph } from '../Glyph';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { Pinyin } from '../Pinyin';
import { CELL_WIDTH, fitEvenly } from './fitEvenly';
import { Gap } from './Gap';

// Each cue draws a question inside `room`, a width and height. `stateOf(gap)` is that gap's state.

export function Speaker({ size }) {
  return (
    <View style={[styles.speaker, { width: size, height: size }]}>
      <Icon name="volume-2" size={size * 0.5} />
    </View>
  );
}

function MatchCue({ question: { gaps }, stateOf, room }) {
  const single = gaps.length === 1;
  const size = single
    ? Math.min(room.width * 0.4, room.height * 0.75)
    : Math.min(room.width / gaps.length - spacing.lg, room.height * 0.44);
  return (
    <View style={styles.row}>
      {gaps.map((gap) => (
        <View
          key={gap.card.id}
          style={[single ? styles.row : styles.column, stateOf(gap) === 'waiting' && styles.later]}
        >
          {gap.picture ? <Picture name={gap.picture} size={size} /> : <Speaker size={size} />}
          <Gap card={gap.card} state={stateOf(gap)} size={size} />
        </View>
      ))}
    </View>
  );
}

function MeaningCue({ question, room }) {
  return <Glyph glyph={question.gaps[0].card.glyph} size={Math.min(room.width, room.height) * 0.7} />;
}

export function GappedText({ phrase, gaps, stateOf, size, showPinyin }) {
  const syllables = phrase.pinyin.split(' ').filter(Boolean);
  return (
    <View style={styles.text}>
      {clustersOf(phrase.text).map(({ before, glyph, after }, index) => {
        const gap = gaps.find(({ card }) => card.glyph === glyph);
        return (
          <View key={index} style={styles.cluster}>
            {before !== '' && <Glyph glyph={before} size={size} />}
            <View style={styles.character}>
              {showPinyin && (
                <Pinyin size={Math.max(11, size * 0.38)} color={colors.muted}>
                  {syllables[index]}
                </Pinyin>
              )}
              <View style={[styles.character, { width: size * CELL_WIDTH, height: size * 1.3 }]}>
                {gap ? (
                  <Gap card={gap.card} state={stateOf(gap)} size={size * 1.28} />
                ) : (
                  <Glyph glyph={glyph} size={size} />
                )}
              </View>
            </View>
            {after !== '' && <Glyph glyph={after} size={size} />}
          </View>
        );
      })}
    </View>
  );
}

function WordCue({ question: { phrase, gaps }, room, ...rest }) {
  const { text, picture } = phrase;
  const size = Math.min(room.width / text.length / 1.5, room.height * (picture ? 0.27 : 0.36));
  return (
    <View style={styles.column}>
      {picture && <Picture name={picture} size={room.height * 0.42} />}
      <GappedText {...rest} phrase={phrase} gaps={gaps} size={size} />
    </View>
  );
}

function SentenceCue({ question: { phrase, gaps }, room, ...rest }) {
  const { size, lines } = fitEvenly(phrase, room, rest.showPinyin);
  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <GappedText key={line.start} {...rest} phrase={line} gaps={gaps} size={size} />
      ))}
    </View>
  );
}

export const CUES = { match: MatchCue, meaning: MeaningCue, word: WordCue, sentence: SentenceCue };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl - spacing.xs },
  column: { alignItems: 'center', gap: spacing.sm },
  later: { opacity: 0.45 },
  speaker: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.mustard,
  },
  lines: { gap: spacing.xs },
  text: { flexDirection: 'row', justifyContent: 'center' },
  cluster: { flexDirection: 'row', alignItems: 'flex-end' },
  character: { alignItems: 'center', justifyContent: 'center' },
});
