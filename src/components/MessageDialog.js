import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { answerMessage, useMessage } from '../stores/message';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Label } from './Label';
import { PictureQuestion } from './PictureQuestion';

const TONES = {
  info: { ground: colors.mist, button: colors.sky },
  success: { ground: colors.meadow, button: colors.teal },
  danger: { ground: colors.blush, button: colors.coral },
};

export function MessageDialog() {
  const { t } = useTranslation();
  const message = useMessage();
  if (!message) return null;
  if (message.speech) return <PictureQuestion {...message} onAnswer={answerMessage} />;

  const { tone = 'info', title, body, confirm = t('ok'), cancel } = message;
  return (
    <Dialog testID="message" label={title} color={TONES[tone].ground} onDismiss={() => answerMessage(false)}>
      <Label role="heading" size={22}>
        {title}
      </Label>
      {body && <Label size={17}>{body}</Label>}
      <View style={styles.buttons}>
        {cancel && (
          <Button
            testID="message-cancel"
            icon="x"
            title={cancel}
            onPress={() => answerMessage(false)}
            style={styles.button}
          />
        )}
        <Button
          testID="message-confirm"
          icon="check"
          title={confirm}
          color={TONES[tone].button}
          onPress={() => answerMessage(true)}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
