import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { greatest } from '../../../../functions/core/days';
import { Glyph } from '../../../components/Glyph';
import { Label } from '../../../components/Label';
import { colors, outline, radii, spacing } from '../../../theme';
import { dayName } from '../dates';
import { Note, Section } from '../Section';
import { FirstFew } from './FirstFew';
import { explainMiss } from './explainMiss';

export function HardCharacters({ report: { hard, today } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'hard' });
  return (
    <Section title={t('title')}>
      <FirstFew>
        {hard.map((character) => (
          <View accessible key={character.characterId} testID="hard-character" style={styles.row}>
            <View style={styles.tile}>
              <Glyph glyph={character.characterId} size={36} />
            </View>
            <View style={styles.words}>
              <Label size={17}>{explainMiss(character).reason}</Label>
              <Note>
                {t('detail', { count: character.wrongCount, day: dayName(greatest(character.dueAt, today), today) })}
              </Note>
            </View>
          </View>
        ))}
      </FirstFew>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    ...outline,
    width: 56,
    height: 56,
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.blush,
  },
  words: { flex: 1 },
});
