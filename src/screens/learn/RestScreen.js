import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Hills } from '../../components/Hills';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { PromptBar } from '../../components/PromptBar';
import { Scatter } from '../../components/Scatter';
import { Screen } from '../../components/Screen';
import { useLine } from '../../components/useLine';
import { useLongAbsence } from '../../components/useLongAbsence';
import { useOnScreen } from '../../components/useOnScreen';
import { askGate } from '../../stores/gate';
import { clearForceClose, grantMinutes } from '../../stores/limits';
import { colors, column, radii, spacing, wideColumn } from '../../theme';
import { ParentDoor } from '../account/ParentDoor';
import { SwitchChild } from '../account/SwitchChild';

const EXTRA_MINUTES = [10, 20, 30];
const SKY = [
  { name: 'crescent-moon', size: 72, left: '42%', top: '7%' },
  { name: 'star', size: 24, left: '12%', top: '19%' },
  { name: 'star', size: 30, left: '80%', top: '17%' },
  { name: 'star', size: 18, left: '88%', top: '42%' },
  { name: 'star', size: 20, left: '6%', top: '44%' },
];

const night = (
  <>
    <Hills top="56%" color={colors.nightHill} />
    <Scatter pictures={SKY} />
  </>
);

export function RestScreen({ learner, lock }) {
  const { t } = useTranslation('rest');
  const onScreen = useOnScreen();
  const { height } = useWindowDimensions();
  const [granting, setGranting] = useState(false);
  useLongAbsence(() => setGranting(false));

  async function unlock() {
    if (!(await askGate())) return;
    if (lock === 'forced') clearForceClose();
    else setGranting(true);
  }

  return (
    <Screen testID="rest" color={colors.night} backdrop={night} style={wideColumn}>
      {onScreen && <StatusBar style="light" />}
      <View style={styles.header}>
        <SwitchChild learner={learner} />
        <ParentDoor />
      </View>
      <View style={styles.middle}>
        {granting ? (
          <Panel color={colors.paper} style={styles.grants}>
            <Label size={20}>{t('grantTitle')}</Label>
            {EXTRA_MINUTES.map((count) => (
              <Button
                key={count}
                testID={`grant-${count}`}
                title={t('grant', { count })}
                color={colors.mustard}
                onPress={() => grantMinutes(count)}
              />
            ))}
            <Button link title={t('common:cancel')} onPress={() => setGranting(false)} />
          </Panel>
        ) : (
          <>
            <Label role="heading" size={40} color={colors.cream}>
              {t('title')}
            </Label>
            <Label color={colors.cream}>{t(`reason.${lock}`)}</Label>
            <View style={styles.glow}>
              <Host size={height * 0.24} mood="sleep" />
              <Picture name="zzz" size={52} style={styles.snore} />
            </View>
            <Button testID="unlock" icon="unlock" title={t('unlock')} onPress={unlock} />
          </>
        )}
      </View>
      <PromptBar text={useLine('rest:say.rest')} hideHost />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  glow: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.cream },
  snore: { position: 'absolute', top: 14, right: -4 },
  grants: { ...column, gap: spacing.md, padding: spacing.lg },
});
