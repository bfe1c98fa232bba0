import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { GRID } from '../../learning/polyline';
import { colors, radii, spacing } from '../../theme';
import { inkTones } from '../../theme/evolution';
import { Label } from '../Label';
import { Pinyin } from '../Pinyin';
import { arrivalAt } from './frames';

/** Under each part, what it gives to the character: colour alone would not tell. */
export function PartCaptions({ captions, index, card, size, position }) {
  const { t } = useTranslation('evolution');
  const textSize = Math.max(11, Math.round(size / (6 * captions.length + 8)));
  const shown = useAnimatedStyle(() => ({
    opacity: (arrivalAt(index, position.get()) - arrivalAt(index + 1, position.get())) ** 4,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, shown]}>
      {captions.map(({ part, tone, at: [x, y] }) => (
        <View key={part} style={[styles.caption, { left: (x / GRID - 0.5) * size, top: (y / GRID - 0.5) * size }]}>
          <View style={[styles.chip, { backgroundColor: inkTones[tone] }]}>
            <Label size={textSize} color={colors.white} allowFontScaling={false}>
              {t(`role.${card.parts[part].role}`)}
            </Label>
          </View>
          {tone === 'sound' && (
            <Pinyin
              size={textSize * 1.4}
              color={inkTones.sound}
              style={[styles.reading, { marginTop: textSize * 0.8 }]}
            >
              {card.parts[part].pinyin}
            </Pinyin>
          )}
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  reading: { position: 'absolute', top: '50%' },
  chip: { borderRadius: radii.round, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
