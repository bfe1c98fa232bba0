import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../theme';

const ABOVE_TABS = ['top', 'left', 'right'];

/** The backdrop runs under the status and home bars; the content stays clear of them. */
export function Screen({ color = colors.paper, backdrop, inTabs, style, testID, children }) {
  return (
    <View testID={testID} style={[styles.screen, { backgroundColor: color }]}>
      {backdrop && <View style={[StyleSheet.absoluteFill, styles.untouchable]}>{backdrop}</View>}
      <SafeAreaView edges={inTabs ? ABOVE_TABS : undefined} style={styles.fill}>
        <View style={[styles.fill, style]}>{children}</View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
