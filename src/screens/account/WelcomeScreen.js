import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hills } from '../../components/Hills';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { ParentPage } from '../../components/ParentPage';
import { Switcher } from '../../components/Switcher';
import { setJustSignedIn } from '../../stores/gate';
import { colors, spacing } from '../../theme';
import { AccountForm } from './AccountForm';

export function WelcomeScreen() {
  const { t } = useTranslation('account');
  const [way, setWay] = useState('signUp');
  // The only way on from here is the parent's password.
  useEffect(() => setJustSignedIn(true), []);
  return (
    <ParentPage testID="welcome">
      <Panel color={colors.mist} style={styles.banner}>
        <Hills top="68%" />
        <Host size={112} mood="point" />
        <View style={styles.words}>
          <Label role="heading" size={32} numberOfLines={1} allowFontScaling={false}>
            {t('common:appName')}
          </Label>
          <Label size={15}>{t('tagline')}</Label>
        </View>
      </Panel>
      <Switcher choices={['signUp', 'signIn'].map((id) => ({ id, title: t(id) }))} chosen={way} onChoose={setWay} />
      <AccountForm isNew={way === 'signUp'} />
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, overflow: 'hidden' },
  words: { flex: 1, paddingTop: spacing.xs },
});
