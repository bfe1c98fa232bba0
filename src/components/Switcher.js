import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../theme';
import { Label } from './Label';
import { Picture } from './Picture';
import { Tap } from './Tap';

/** A row of `{ id, title, picture? }` choices, one of them chosen. */
export function Switcher({ choices, chosen, onChoose, color = colors.peach, style }) {
  const roomy = useWindowDimensions().width / choices.length > 140;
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
          style={[styles.choice, id !== chosen && styles.flat]}
        >
          {picture && <Picture name={picture} size={roomy ? 32 : 28} />}
          <Label size={roomy ? 19 : 15} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {title}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  flat: { boxShadow: 'none' },
});
