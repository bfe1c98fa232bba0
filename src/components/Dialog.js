import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { Panel } from './Panel';

const WIDEST = 420;

export function Dialog({ label, color, onDismiss, testID, children }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const box = {
    width: Math.min(WIDEST, width - 2 * spacing.lg),
    maxHeight: height * 0.9,
    marginTop: top + spacing.sm,
    marginBottom: bottom + spacing.sm,
  };
  return (
    <Modal
      isVisible
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={120}
      // The library's own backdrop reads `element.ref`, which React 19 reports as an error.
      hasBackdrop={false}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      {/* The modal's own avoidKeyboard does nothing on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <Panel color={color} testID={testID} style={[styles.panel, box]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  panel: { flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg + spacing.xs },
});
