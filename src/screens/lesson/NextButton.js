import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { RoundButton } from '../../components/RoundButton';
import { useAfterPause } from '../../components/useAfterPause';
import { colors } from '../../theme';

const SIZE = 60;
/** Each page has this button in the same place, so it waits a moment, or hammering it would turn several. */
const LEAST_WAIT_MS = 500;

export function NextButton({ icon = 'arrow-right', label, wait = LEAST_WAIT_MS, testID = 'next', onPress }) {
  const { t } = useTranslation();
  const [offered, setOffered] = useState(false);
  useAfterPause(true, wait, () => setOffered(true));
  return (
    <View style={styles.place}>
      {offered && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({ place: { width: SIZE, height: SIZE } });
