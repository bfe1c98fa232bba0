import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { ParentPage } from '../../components/ParentPage';
import { useLoaded } from '../../components/useLoaded';
import { LICENCES_KEY } from '../../course/keys';
import { mediaStore } from '../../services/media';
import { spacing } from '../../theme';
import { Menu, MenuRow } from './Menu';
import { Note, Section } from './Section';

function Licence({ work: { name, use, licence, text } }) {
  const { t } = useTranslation('parent');
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        title={use ? t(`about.uses.${use}`) : name}
        detail={use ? `${name} · ${licence}` : licence}
        aria-expanded={open}
        endIcon={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
      />
      {open && <Note style={styles.text}>{text}</Note>}
    </>
  );
}

export function AboutScreen({ navigation }) {
  const { t } = useTranslation('parent');
  const { value: works, failed, retry } = useLoaded(() => mediaStore.readJson(LICENCES_KEY));
  return (
    <ParentPage testID="credits" title={t('about.title')} onBack={navigation.goBack}>
      <View style={styles.name}>
        <Host size={96} />
        <Label size={26}>{t('common:appName')}</Label>
        <Note>{t('about.version', { version: app.expo.version })}</Note>
      </View>
      <Section title={t('about.content')}>
        <Label size={16}>{t('about.contentBody', { joinArrays: '\n\n' })}</Label>
      </Section>
      <Label role="heading" size={20}>
        {t('about.credits')}
      </Label>
      <Menu>
        {works?.map((work) => <Licence key={work.name} work={work} />) ?? (
          <MenuRow
            title={t(failed ? 'common:retry' : 'common:loading')}
            busy={!failed}
            endIcon="rotate-cw"
            onPress={retry}
          />
        )}
      </Menu>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: 'center' },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
