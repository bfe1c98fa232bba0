import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Label } from './Label';
import { Picture } from './Picture';
import { Tap } from './Tap';
import { useAppWidth } from './useAppWidth';
import { useTabletScale } from './useTabletScale';

/** A row of `{ id, title, picture? }` choices, one of them chosen. `stacked` puts each picture over its title. */
export function Switcher({ choices, chosen, onChoose, color = colors.peach, stacked, style }) {
  const roomy = useAppWidth() / choices.length > 140 && !stacked;
  const scale = useTabletScale();
  return (
    <View style={[styles.row, style]}>
      {choices.map(({ id, title, picture }) => (
        <Tap
          key={id}
          testID={`switch-${id}`}
          label={title}
          selected={id === chosen}
          color={id === chosen ? color : colors.white}
          onPress={() => onChoose(id)}
          style={[
            styles.choice,
            { minHeight: sizes.childTarget * scale },
            !stacked && styles.inLine,
            id !== chosen && styles.flat,
          ]}
        >
          {picture && <Picture name={picture} size={(roomy ? 32 : 28) * scale} />}
          <Label size={(roomy ? 19 : stacked ? 13 : 15) * scale} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {title}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
  inLine: { flexDirection: 'row', gap: spacing.xs },
  flat: { boxShadow: 'none' },
});
