import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Dialog } from './Dialog';
import { Host } from './Host';
import { Label } from './Label';
import { Picture } from './Picture';
import { RoundButton } from './RoundButton';
import { Tap } from './Tap';
import { usePrompt } from './usePrompt';

function Answer({ title, picture, ...rest }) {
  return (
    <Tap label={title} style={styles.answer} {...rest}>
      <Picture name={picture} size={68} />
      <Label center>{title}</Label>
    </Tap>
  );
}

/** A question for a child: spoken, and answered by picture. `confirm` and `cancel` are `{ title, picture, color }`. */
export function PictureQuestion({ title, body, speech, confirm, cancel, onAnswer }) {
  const { t } = useTranslation();
  const replay = usePrompt(speech);
  return (
    <Dialog testID="message" label={title} color={colors.cream} onDismiss={() => onAnswer(false)}>
      <View style={styles.row}>
        <Host size={56} />
        <Label role="heading" size={20} maxFontSizeMultiplier={1.1} style={styles.fill}>
          {title}
        </Label>
        <RoundButton quiet testID="prompt" icon="volume-2" label={t('replay', { text: speech })} onPress={replay} />
      </View>
      <Label size={15} color={colors.muted}>
        {body}
      </Label>
      <View style={styles.row}>
        <Answer testID="message-cancel" {...cancel} onPress={() => onAnswer(false)} />
        <Answer testID="message-confirm" {...confirm} onPress={() => onAnswer(true)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  answer: { flex: 1, gap: spacing.xs, paddingVertical: spacing.lg, borderRadius: radii.large },
});
