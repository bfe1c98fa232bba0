import { StyleSheet } from 'react-native';
import { fonts } from '../theme';
import { Label } from './Label';

export function Pinyin({ style, ...rest }) {
  return <Label allowFontScaling={false} style={[styles.pinyin, style]} {...rest} />;
}

const styles = StyleSheet.create({ pinyin: { fontFamily: fonts.pinyin } });
