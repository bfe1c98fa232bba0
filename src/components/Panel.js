import { StyleSheet, View } from 'react-native';
import { colors, hardShadow, outline, radii } from '../theme';

export function Panel({ color = colors.white, style, ...rest }) {
  return <View style={[styles.panel, { backgroundColor: color }, style]} {...rest} />;
}

const styles = StyleSheet.create({ panel: { ...outline, ...hardShadow(), borderRadius: radii.large } });
