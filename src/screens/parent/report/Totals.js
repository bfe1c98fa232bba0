import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/Label';
import { Panel } from '../../../components/Panel';
import { colors, radii, spacing } from '../../../theme';

export function Totals({ report: { learned, mastered, week } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'report' });
  const tile = (name, figure, unit, color) => (
    <Panel accessible testID={`total-${name}`} color={color} style={styles.tile}>
      <Label size={24} maxFontSizeMultiplier={1.1}>
        {figure}
        <Label size={12} maxFontSizeMultiplier={1.1}>
          {t(`unit.${unit}`)}
        </Label>
      </Label>
      <Label center size={14}>
        {t(name)}
      </Label>
    </Panel>
  );
  return (
    <View style={styles.row}>
      {tile('learned', learned, 'characters', colors.mustard)}
      {tile('mastered', mastered, 'characters', colors.meadow)}
      {tile('weekMinutes', week?.minutes ?? '–', 'minutes', colors.water)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radii.medium },
});
