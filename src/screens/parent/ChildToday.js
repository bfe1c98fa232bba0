import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { minutesShown, restLock, secondsLeft, secondsUsed } from '../../../functions/core/usage';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { useToday } from '../../stores/learner';
import { clearForceClose, useUsageToday } from '../../stores/limits';
import { colors, spacing } from '../../theme';
import { timeName } from './dates';
import { Meter } from './Meter';
import { Section } from './Section';

export function ChildToday({ child: { id, nickname, avatarId, controls }, open }) {
  const { t } = useTranslation('parent');
  const today = useToday();
  const usage = useUsageToday(id);
  const lock = restLock(controls, usage);
  const used = secondsUsed(usage);
  const allowed = controls.dailyMinutes && used + secondsLeft(controls, usage);

  return (
    <Section testID="child-today" color={colors.cream}>
      <View style={styles.who}>
        <Avatar avatarId={avatarId} />
        <View style={styles.words}>
          <Label role="heading" size={22}>
            {nickname}
          </Label>
          <Label size={15}>
            {t(allowed ? 'today.usedOf' : 'today.used', { used: minutesShown(used), allowed: minutesShown(allowed) })}
          </Label>
        </View>
      </View>
      {allowed && <Meter fills={[{ share: used / allowed, color: used < allowed ? colors.teal : colors.peach }]} />}
      {lock === 'time' && <Label size={15}>{t('today.timeUp')}</Label>}
      {lock === 'forced' && (
        <>
          <Label size={15}>{t('today.forced', { time: timeName(controls.forceClosedAt, today) })}</Label>
          <Button
            testID="clear-force-close"
            icon="unlock"
            title={t('today.unlock')}
            onPress={() => clearForceClose(id)}
          />
        </>
      )}
      <Button
        testID="open-report"
        icon="bar-chart-2"
        title={t('report.open')}
        color={colors.teal}
        onPress={() => open('ParentReport')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  who: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
