import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Beckon } from '../../../components/Beckon';
import { RoundButton } from '../../../components/RoundButton';
import { useLoop } from '../../../components/useLoop';
import { colors, radii, sizes } from '../../../theme';

export function MicrophoneButton({ listening, onPress }) {
  const { t } = useTranslation('read');
  const phase = useLoop(1100, listening);
  const ripple = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - phase.get()),
    transform: [{ scale: 1.15 + 0.3 * phase.get() }],
  }));
  return (
    <Beckon resetKey={listening}>
      {listening && <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, ripple]} />}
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

const styles = StyleSheet.create({ ripple: { borderRadius: radii.round, backgroundColor: colors.peach } });
