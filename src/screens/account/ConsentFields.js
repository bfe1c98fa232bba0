import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { Problem } from '../../components/Problem';
import { showPrivacyNotice } from './privacyNotice';
import { SpeechChoice } from './SpeechChoice';

export const NO_CONSENT_YET = { consent: false, speech: 'device' };

export function ConsentFields({ control }) {
  const { t } = useTranslation('account');
  const speech = useController({ control, name: 'speech' }).field;
  const { field: consent, fieldState } = useController({ control, name: 'consent' });
  return (
    <View>
      <SpeechChoice value={speech.value} onChange={speech.onChange} />
      <Button link icon="shield" title={t('privacy.open')} onPress={showPrivacyNotice} />
      <Choice
        testID="consent"
        role="checkbox"
        checked={consent.value}
        title={t('consent')}
        onPress={() => consent.onChange(!consent.value)}
      />
      <Problem text={fieldState.error && t('invalid.consent')} />
    </View>
  );
}
