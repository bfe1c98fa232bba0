import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { useTabletScale } from '../../components/useTabletScale';
import { voice } from '../../services/voice';
import { useTimeLeft } from '../../stores/limits';
import { spacing } from '../../theme';
import { ParentDoor } from '../account/ParentDoor';
import { SwitchChild } from '../account/SwitchChild';

export function HomeHeader({ learner }) {
  const { t } = useTranslation('home');
  const scale = useTabletScale();
  const count = useTimeLeft();
  const timeLeft = t('say.minutes', { count });
  return (
    <View style={styles.header}>
      <SwitchChild learner={learner} />
      <Label size={21 * scale} numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.name}>
        {learner.nickname}
      </Label>
      {count !== null && (
        <Tap round quiet testID="time-left" label={timeLeft} onPress={() => voice.say(timeLeft)} style={styles.time}>
          <Picture name="hourglass-not-done" size={24 * scale} />
          <Label size={16 * scale} allowFontScaling={false}>
            {t('minutes', { count })}
          </Label>
        </Tap>
      )}
      <ParentDoor />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  time: { flexDirection: 'row', alignSelf: 'stretch', gap: 2, paddingHorizontal: spacing.sm, boxShadow: 'none' },
});
