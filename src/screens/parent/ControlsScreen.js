import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DAILY_MINUTES, MIN_DAILY_MINUTES } from '../../../functions/core/child';
import { Choice } from '../../components/Choice';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { setControls, useControls } from '../../stores/limits';
import { colors, radii, spacing } from '../../theme';
import { childScreen } from './childScreen';
import { Chip } from './Chip';
import { Section } from './Section';

const DAILY_MINUTES = [MIN_DAILY_MINUTES, 15, 20, 25, 30, 40, 45, 50, 60, 90, MAX_DAILY_MINUTES, null];
const PACES = { slow: 1, normal: 2, fast: 3 };
const PINYIN = { byAge: null, shown: true, hidden: false };

function Controls({ record: { child } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'controls' });
  const controls = useControls(child.id);
  const limitName = (count) => t(count ? 'limit' : 'noLimit', { count });
  const choices = (field, values, detailOf) =>
    Object.entries(values).map(([name, value]) => (
      <Choice
        key={name}
        testID={`${field}-${name}`}
        title={t(name)}
        detail={detailOf(value)}
        checked={controls[field] === value}
        onPress={() => setControls(child.id, { [field]: value })}
      />
    ));

  return (
    <>
      <View testID="controls-status" role="status" style={[styles.status, controls.pending && styles.pending]}>
        <Icon name={controls.pending ? 'upload-cloud' : 'check-circle'} size={18} />
        <Label size={15} style={styles.words}>
          {t(controls.pending ? 'pending' : 'synced')}
        </Label>
      </View>
      <Section title={limitName(controls.dailyMinutes)} note={t('limitNote')}>
        <View style={styles.minutes}>
          {DAILY_MINUTES.map((dailyMinutes) => (
            <Chip
              key={dailyMinutes}
              title={String(dailyMinutes ?? t('none'))}
              label={limitName(dailyMinutes)}
              chosen={controls.dailyMinutes === dailyMinutes}
              onPress={() => setControls(child.id, { dailyMinutes })}
              style={styles.minute}
            />
          ))}
        </View>
      </Section>
      <Section role="radiogroup" aria-label={t('pace')} title={t('pace')} note={t('paceNote')}>
        {choices('pace', PACES, (count) => t('paceDetail', { count }))}
      </Section>
      <Section role="radiogroup" aria-label={t('pinyin')} title={t('pinyin')}>
        {choices('pinyin', PINYIN, (value) => value === null && t('byAgeDetail'))}
      </Section>
    </>
  );
}

export const ControlsScreen = childScreen('controls', Controls);

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.meadow,
  },
  pending: { backgroundColor: colors.sand },
  words: { flex: 1 },
  minutes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  minute: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: 0 },
});
