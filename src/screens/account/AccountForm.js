import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emailRule, signInForm, signUpForm } from '../../../functions/core/forms';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Problem } from '../../components/Problem';
import { useRequest } from '../../components/useRequest';
import { showMessage } from '../../stores/message';
import { resetPassword, signIn, signUp } from '../../sync/account';
import { colors } from '../../theme';
import { ConsentFields, NO_CONSENT_YET } from './ConsentFields';

/** Signs a parent in, or up. What was typed stays when they change their mind between the two. */
export function AccountForm({ isNew, email = '' }) {
  const { t } = useTranslation('account');
  const { busy, problem, send } = useRequest();
  const { control, handleSubmit, trigger, getValues, clearErrors } = useForm({
    resolver: standardSchemaResolver(isNew ? signUpForm : signInForm),
    defaultValues: { email, password: '', ...NO_CONSENT_YET },
  });
  useEffect(() => clearErrors(), [isNew, clearErrors]);

  const submit = handleSubmit((fields) => send(() => (isNew ? signUp(fields) : signIn(fields))));

  async function sendReset() {
    if (!(await trigger('email'))) return;
    const address = emailRule.parse(getValues('email'));
    await resetPassword(address);
    showMessage({ tone: 'success', title: t('resetSent'), body: t('resetSentBody', { email: address }) });
  }

  return (
    <>
      <Field
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        editable={!email}
      />
      <Field
        control={control}
        name="password"
        label={t(isNew ? 'newPassword' : 'password')}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={isNew ? undefined : submit}
      />
      {isNew && <ConsentFields control={control} />}
      <Problem text={problem} />
      <Button
        testID="submit"
        title={t(isNew ? 'createAccount' : 'signIn')}
        color={colors.teal}
        busy={busy}
        onPress={submit}
      />
      {!isNew && <Button link title={t('forgot')} disabled={busy} onPress={() => send(sendReset)} />}
    </>
  );
}
