import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Awaited } from '../../components/Awaited';
import { Beckon } from '../../components/Beckon';
import { RoundButton } from '../../components/RoundButton';
import { colors } from '../../theme';

const SIZE = 60;

export function NextButton({ icon = 'arrow-right', label, wait, testID = 'next', onPress }) {
  const { t } = useTranslation();
  return (
    <Awaited wait={wait} style={styles.place}>
      <Beckon>
        <RoundButton
          testID={testID}
          icon={icon}
          size={SIZE}
          color={colors.teal}
          label={label ?? t('next')}
          onPress={onPress}
        />
      </Beckon>
    </Awaited>
  );
}

const styles = StyleSheet.create({ place: { width: SIZE, height: SIZE } });
