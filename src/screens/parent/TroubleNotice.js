import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { useRequest } from '../../components/useRequest';
import { useFamily } from '../../stores/family';
import { DISMISSIBLE, dismissTrouble, useDataTrouble } from '../../stores/trouble';
import { syncNow } from '../../sync';
import { colors } from '../../theme';
import { AccountForm } from '../account/AccountForm';
import { Section } from './Section';

export function TroubleNotice() {
  const { t } = useTranslation();
  const trouble = useDataTrouble();
  const email = useFamily(({ parent }) => parent?.email);
  const { busy, send } = useRequest();
  if (!trouble) return null;
  return (
    <Section testID="trouble" color={trouble === 'unreachable' ? colors.sand : colors.blush}>
      <Label role="alert" size={16}>
        {t(`sync:trouble.${trouble}`)}
      </Label>
      {trouble === 'signInAgain' && <AccountForm email={email} />}
      {trouble === 'unreachable' && (
        <Button icon="refresh-cw" title={t('retry')} busy={busy} onPress={() => send(syncNow)} />
      )}
      {DISMISSIBLE.includes(trouble) && <Button title={t('ok')} onPress={() => dismissTrouble(trouble)} />}
    </Section>
  );
}
