import { StyleSheet, View } from 'react-native';
import { colors, hardShadow, outline, radii, spacing } from '../../theme';
import { Glyph } from '../Glyph';
import { HintHand } from '../HintHand';
import { Icon } from '../Icon';
import { Picture } from '../Picture';
import { PopIn } from '../PopIn';
import { Sparkles } from '../Sparkles';
import { Tap } from '../Tap';
import { useVisitedTile } from './useVisitedTile';

const GAP = spacing.lg;
const GROUNDS = { right: colors.leaf, wrong: colors.faint, shown: colors.mustard };

/** The side of a tile when two rows of them share `box` with a cue. */
export const tileSizeIn = ({ width, height }) => Math.round(Math.max(96, Math.min(width * 0.34, height * 0.2, 190)));

/** Options, two to a row, as characters or as their `pictures`. `stateOf(option)` is right, wrong, shown or nothing. */
export function AnswerTiles({ options, pictures, size, stateOf, onPick }) {
  const visited = useVisitedTile(options);
  const pointedAt = options.find((option) => stateOf(option) === 'shown') ?? visited;
  return (
    <View style={[styles.tiles, { width: 2 * size + GAP + 1 }]}>
      {options.map((option) => {
        const state = stateOf(option);
        return (
          <View key={option.glyph} style={(option === pointedAt || state === 'right') && styles.raised}>
            <Tap
              quiet
              testID={`option-${option.glyph}`}
              label={option.glyph}
              color={GROUNDS[state]}
              disabled={state === 'wrong'}
              onPress={() => onPick(option)}
              style={[styles.tile, { width: size, height: size }, state === 'wrong' && styles.spent]}
            >
              {pictures ? (
                <Picture name={option.picture} size={size * 0.7} style={state === 'wrong' && styles.faded} />
              ) : (
                <Glyph glyph={option.glyph} size={size * 0.62} style={state === 'wrong' && styles.faded} />
              )}
            </Tap>
            {state === 'right' && <Sparkles />}
            {state === 'right' && (
              <PopIn style={styles.tick}>
                <Icon name="check" size={20} />
              </PopIn>
            )}
            {option === pointedAt && state !== 'wrong' && <HintHand from={{ x: size * 0.75, y: size * 0.65 }} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'center', gap: GAP },
  raised: { zIndex: 1 },
  tile: { borderRadius: radii.large },
  spent: { ...hardShadow(0), borderColor: colors.muted, transform: [{ scale: 0.86 }] },
  faded: { opacity: 0.35 },
  tick: {
    ...outline,
    position: 'absolute',
    top: -8,
    right: -8,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
