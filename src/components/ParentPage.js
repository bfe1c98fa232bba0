import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, sizes, spacing } from '../theme';
import { Label } from './Label';
import { OfflineNote } from './OfflineNote';
import { RoundButton } from './RoundButton';
import { Screen } from './Screen';

/** A scrolling page for parents, which stays usable with the keyboard open. */
export function ParentPage({ title, onBack, testID, children }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Screen testID={testID}>
      <OfflineNote />
      {title && (
        <View style={styles.header}>
          <RoundButton
            forParent
            testID="back"
            icon="arrow-left"
            size={sizes.childTarget}
            label={t('back')}
            onPress={onBack}
          />
          <Label role="heading" size={24} numberOfLines={2} style={styles.fill}>
            {title}
          </Label>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  content: { ...column, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl * 3 },
});
