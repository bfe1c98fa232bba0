import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, outline, radii, spacing } from '../theme';
import { Label } from './Label';
import { Problem } from './Problem';

export function TextBox({ label, problem, ...rest }) {
  return (
    <View style={styles.box}>
      <Label size={16} color={colors.muted}>
        {label}
      </Label>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(problem)}
        autoCapitalize="none"
        autoCorrect={false}
        outlineStyle={styles.outline}
        style={styles.input}
        {...rest}
      />
      <Problem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs },
  input: { fontSize: 18 },
  outline: { borderWidth: outline.borderWidth, borderRadius: radii.medium },
});
