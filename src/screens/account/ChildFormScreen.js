import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { AVATAR_IDS, childForm, consentRule, MAX_AGE, MIN_AGE, speechRule } from '../../../functions/core/forms';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { ParentPage } from '../../components/ParentPage';
import { Problem } from '../../components/Problem';
import { useRequest } from '../../components/useRequest';
import { getChild, useFamily } from '../../stores/family';
import { showMessage } from '../../stores/message';
import { createChild, deleteChild, saveParentChoices, updateChild } from '../../sync/account';
import { colors } from '../../theme';
import { AvatarField } from './AvatarField';
import { ConfirmDelete } from './ConfirmDelete';
import { ConsentFields, NO_CONSENT_YET } from './ConsentFields';

export function ChildFormScreen({ navigation, route }) {
  const { t } = useTranslation('account');
  const [child] = useState(() => getChild(route.params?.childId));
  const [deleting, setDeleting] = useState(false);
  const [finished, setFinished] = useState(false);
  const { busy, problem, send } = useRequest();

  // Sign-up takes consent; it is missing only where the network failed half-way through.
  const needsConsent = useFamily(({ parent }) => !parent?.consentedAt);
  const thisYear = new Date().getFullYear();
  const rules = childForm({ thisYear, savedBirthYear: child?.birthYear });
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(
      needsConsent ? z.extend(rules, { consent: consentRule, speech: speechRule }) : rules,
    ),
    defaultValues: {
      nickname: child?.nickname ?? '',
      birthYear: String(child?.birthYear ?? ''),
      avatarId: child?.avatarId ?? AVATAR_IDS[0],
      ...NO_CONSENT_YET,
    },
  });

  usePreventRemove(formState.isDirty && !finished, async ({ data: { action } }) => {
    const gateClosed = action.type === 'RESET';
    const question = {
      title: t('child.discardTitle'),
      body: t('child.discardBody'),
      confirm: t('child.discard'),
      cancel: t('child.keepEditing'),
    };
    if (gateClosed || (await showMessage(question))) navigation.dispatch(action);
  });

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const save = handleSubmit(({ consent, speech, ...fields }) =>
    send(async () => {
      if (needsConsent) await saveParentChoices({ consent, speech });
      await (child ? updateChild(child.id, fields) : createChild(fields));
      setFinished(true);
    }),
  );

  return (
    <ParentPage testID="child-form" title={t(child ? 'child.editTitle' : 'children.add')} onBack={navigation.goBack}>
      <Field control={control} name="nickname" label={t('child.nickname')} />
      <Field
        control={control}
        name="birthYear"
        label={t('child.birthYear')}
        placeholder={t('child.birthYearExample', { year: thisYear - 5 })}
        inputMode="numeric"
        errorValues={{ earliest: thisYear - MAX_AGE, latest: thisYear - MIN_AGE }}
      />
      <AvatarField control={control} />
      {needsConsent && <ConsentFields control={control} />}
      <Problem text={problem} />
      <Button testID="save-child" title={t('child.save')} color={colors.teal} busy={busy} onPress={save} />
      {child && (
        <Button
          testID="delete-child"
          icon="trash-2"
          title={t('child.delete')}
          color={colors.blush}
          onPress={() => setDeleting(true)}
        />
      )}
      {deleting && !finished && (
        <ConfirmDelete
          title={t('child.delete')}
          body={t('child.deleteBody', { nickname: child.nickname })}
          onDelete={() => deleteChild(child.id).then(() => setFinished(true))}
          onCancel={() => setDeleting(false)}
        />
      )}
    </ParentPage>
  );
}
