import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choice } from '../../components/Choice';
import { Label } from '../../components/Label';
import { colors, spacing } from '../../theme';

export function SpeechChoice({ value, onChange }) {
  const { t } = useTranslation('account');
  return (
    <View role="radiogroup" aria-label={t('speech.title')} style={styles.group}>
      <Label size={16} color={colors.muted}>
        {t('speech.title')}
      </Label>
      {['device', 'any'].map((choice) => (
        <Choice
          key={choice}
          testID={`speech-${choice}`}
          checked={value === choice}
          title={t(`speech.${choice}`)}
          detail={t(`speech.${choice}Detail`)}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
