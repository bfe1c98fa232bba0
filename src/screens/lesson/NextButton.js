import { useTranslation } from 'react-i18next';
import { Awaited } from '../../components/Awaited';
import { Beckon } from '../../components/Beckon';
import { RoundButton } from '../../components/RoundButton';
import { useTabletScale } from '../../components/useTabletScale';
import { colors } from '../../theme';

export function NextButton({ icon = 'arrow-right', label, wait, testID = 'next', onPress }) {
  const { t } = useTranslation();
  const size = 60 * useTabletScale();
  return (
    <Awaited wait={wait} style={{ width: size, height: size }}>
      <Beckon>
        <RoundButton
          testID={testID}
          icon={icon}
          size={size}
          color={colors.teal}
          label={label ?? t('next')}
          onPress={onPress}
        />
      </Beckon>
    </Awaited>
  );
}
