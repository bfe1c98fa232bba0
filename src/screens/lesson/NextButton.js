import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { RoundButton } from '../../components/RoundButton';
import { colors } from '../../theme';

const SIZE = 60;
/** Each page has this button in the same place, so it stays away until any hammering there has stopped. */
const LEAST_WAIT_MS = 500;

export function NextButton({ icon = 'arrow-right', label, wait = LEAST_WAIT_MS, testID = 'next', onPress }) {
  const { t } = useTranslation();
  const [offered, setOffered] = useState(false);
  const [knocks, setKnocks] = useState(0);
  const knock = () => setKnocks(knocks + 1);
  useEffect(() => {
    const timer = setTimeout(setOffered, wait, true);
    return () => clearTimeout(timer);
  }, [knocks, wait]);

  return (
    <View
      testID="awaited-button"
      onStartShouldSetResponder={() => !offered}
      onResponderGrant={knock}
      style={styles.place}
    >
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
