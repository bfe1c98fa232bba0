import { useTranslation } from 'react-i18next';
import { Beckon } from '../../../components/Beckon';
import { Ripple } from '../../../components/Ripple';
import { RoundButton } from '../../../components/RoundButton';
import { colors, sizes } from '../../../theme';

export function MicrophoneButton({ listening, onPress }) {
  const { t } = useTranslation('read');
  return (
    <Beckon resetKey={listening}>
      {listening && <Ripple color={colors.coral} />}
      <RoundButton
        quiet
        testID="microphone"
        icon={listening ? 'activity' : 'mic'}
        size={sizes.tile}
        color={listening ? colors.mustard : colors.coral}
        label={t(listening ? 'listening' : 'record')}
        onPress={onPress}
      />
    </Beckon>
  );
}
