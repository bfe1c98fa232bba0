import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { ParentPage } from '../../components/ParentPage';
import { Problem } from '../../components/Problem';
import { useRequest } from '../../components/useRequest';
import { shareJson } from '../../services/share';
import { useFamily } from '../../stores/family';
import { useToday } from '../../stores/learner';
import { deleteAccount, exportFamily, saveParentChoices } from '../../sync/account';
import { colors } from '../../theme';
import { ConfirmDelete } from '../account/ConfirmDelete';
import { showPrivacyNotice } from '../account/privacyNotice';
import { SpeechChoice } from '../account/SpeechChoice';
import { Menu, MenuRow } from './Menu';
import { Section } from './Section';

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('parent');
  const today = useToday();
  const speech = useFamily(({ parent }) => parent?.speech);
  const choosing = useRequest();
  const exporting = useRequest();
  const [deleting, setDeleting] = useState(false);

  return (
    <ParentPage testID="privacy" title={t('privacy.title')} onBack={navigation.goBack}>
      <Menu>
        <MenuRow icon="shield" color={colors.sky} title={t('account:privacy.open')} onPress={showPrivacyNotice} />
      </Menu>
      <Section note={choosing.busy && t('privacy.saving')}>
        <SpeechChoice
          value={speech}
          onChange={(choice) => choosing.send(() => saveParentChoices({ speech: choice }))}
        />
        <Problem text={choosing.problem} />
      </Section>
      <Section title={t('privacy.exportTitle')}>
        <Label size={16}>{t('privacy.exportBody')}</Label>
        <Problem text={exporting.problem} />
        <Button
          testID="export"
          icon="share"
          title={t('privacy.export')}
          busy={exporting.busy}
          onPress={() => exporting.send(async () => shareJson(`ziya-${today}.json`, await exportFamily()))}
        />
      </Section>
      <Section title={t('privacy.delete')}>
        <Label size={16}>{t('privacy.deleteBody')}</Label>
        <Button
          testID="delete-account"
          icon="trash-2"
          title={t('privacy.delete')}
          color={colors.blush}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {deleting && (
        <ConfirmDelete
          title={t('privacy.delete')}
          body={t('privacy.deleteBody')}
          onDelete={deleteAccount}
          onCancel={() => setDeleting(false)}
        />
      )}
    </ParentPage>
  );
}
