import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextBox } from './TextBox';

/** A text box of a form. The form's rules give codes, which `account:invalid` words. */
export function Field({ control, name, errorValues, ...rest }) {
  const { t } = useTranslation('account');
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextBox
      testID={name}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      problem={error && t(`invalid.${error.message}`, errorValues)}
      {...rest}
    />
  );
}
