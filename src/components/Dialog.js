import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { colors, spacing } from '../theme';
import { Panel } from './Panel';

const WIDEST = 420;

export function Dialog({ label, color, onDismiss, testID, children }) {
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      isVisible
      avoidKeyboard
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onDismiss}
      style={styles.modal}
    >
      <Panel
        color={color}
        testID={testID}
        style={{ width: Math.min(WIDEST, width - 2 * spacing.lg), maxHeight: height * 0.9 }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Panel>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { alignItems: 'center', margin: spacing.lg },
  content: { gap: spacing.md, padding: spacing.lg + spacing.xs },
});
