import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { characters, lessons } from '../../course';
import { colors, radii, spacing } from '../../theme';
import { Note, Section } from '../parent/Section';

const BENEFIT_PICTURES = { lessons: 'world-map', library: 'books', family: 'house-with-garden' };

export function StatusCard({ entitlement, title, detail }) {
  const { t } = useTranslation('membership');
  return (
    <Section color={entitlement ? colors.meadow : colors.mist}>
      <View style={styles.row}>
        <Host size={64} mood={entitlement ? 'cheer' : 'idle'} />
        <View testID="membership-status" style={styles.fill}>
          <Label role="heading" size={22}>
            {title}
          </Label>
          <Label size={15}>{detail}</Label>
        </View>
      </View>
      <View style={styles.benefits}>
        <Note>{t('benefits.title')}</Note>
        {Object.entries(BENEFIT_PICTURES).map(([benefit, picture]) => (
          <View key={benefit} style={styles.row}>
            <Picture name={picture} size={28} />
            <Label size={16} style={styles.fill}>
              {t(`benefits.${benefit}`, { lessons: lessons.length, characters: characters.length })}
            </Label>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  benefits: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.white },
});
