import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { sizes, spacing, wideColumn } from '../theme';
import { Host } from './Host';
import { Icon } from './Icon';
import { Label } from './Label';
import { Tap } from './Tap';
import { useAppWidth } from './useAppWidth';
import { useHop } from './useHop';
import { usePrompt } from './usePrompt';
import { useTabletScale } from './useTabletScale';

/** Children poke 芽芽, so it jumps. It is no control, and stays silent so as not to disturb a lesson. */
function TicklishHost({ size, mood }) {
  const [hopping, hop] = useHop(size * 0.25);
  return (
    <Animated.View onStartShouldSetResponder={() => true} onResponderGrant={hop} style={hopping}>
      <Host size={size} mood={mood} />
    </Animated.View>
  );
}

/** The foot of a child's screen: 芽芽, the spoken instruction with its replay, and room for one action. */
export function PromptBar({ text, speech, mood, action, hideHost, quiet, style }) {
  const { t } = useTranslation();
  const replay = usePrompt(speech ?? text, quiet);
  const narrow = useAppWidth() < 360;
  const scale = useTabletScale();
  return (
    <View style={[styles.bar, { height: 80 * scale }, hideHost && styles.hostless, style]}>
      {!hideHost && <TicklishHost size={narrow ? 56 : 72 * scale} mood={mood} />}
      <Tap
        quiet
        testID="prompt"
        label={t('replay', { text })}
        onPress={replay}
        style={[styles.bubble, { minHeight: sizes.childTarget * scale }]}
      >
        <Icon name="volume-2" size={22 * scale} />
        <Label size={narrow ? 15 : 16 * scale} numberOfLines={2} maxFontSizeMultiplier={1.1} style={styles.words}>
          {text}
        </Label>
      </Tap>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...wideColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
  },
  hostless: { paddingLeft: spacing.md },
  bubble: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  words: { flexShrink: 1 },
});
