import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Label } from '../../components/Label';
import { TextBox } from '../../components/TextBox';
import { useRequest } from '../../components/useRequest';
import { colors } from '../../theme';

/** Asks for a typed word before something that cannot be undone. */
export function ConfirmDelete({ title, body, onDelete, onCancel }) {
  const { t } = useTranslation('account');
  const { busy, problem, send } = useRequest();
  const [typed, setTyped] = useState('');
  const confirmed = typed.replace(/[\s\p{P}]/gu, '').replace('刪', '删') === t('confirmDelete.word');

  return (
    <Dialog label={title} color={colors.paper} onDismiss={onCancel}>
      <Label role="heading" size={22}>
        {title}
      </Label>
      <Label size={17}>{body}</Label>
      <TextBox
        testID="delete-word"
        label={t('confirmDelete.label')}
        value={typed}
        onChangeText={setTyped}
        problem={problem}
      />
      <Button
        testID="delete-confirm"
        title={t('confirmDelete.submit')}
        color={colors.coral}
        busy={busy}
        disabled={!confirmed}
        onPress={() => send(onDelete)}
      />
      <Button title={t('common:cancel')} disabled={busy} onPress={onCancel} />
    </Dialog>
  );
}
