import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/Label';
import { spacing } from '../../../theme';
import { Meter } from '../Meter';
import { Note } from '../Section';

export function FigureRow({ name, detail, figure, fills, testID }) {
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.words}>
        <Label size={17}>{name}</Label>
        <Note style={styles.detail}>{detail}</Note>
        <Label size={17}>{figure}</Label>
      </View>
      <Meter fills={fills} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  detail: { flex: 1 },
});
