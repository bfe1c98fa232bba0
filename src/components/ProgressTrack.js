import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, outline, radii } from '../theme';
import { Picture } from './Picture';

/** `marker` names a picture that travels along it. */
export function ProgressTrack({ share, height, color = colors.mustard, marker, label }) {
  const { t } = useTranslation('lesson');
  const percent = Math.round(100 * share);
  return (
    <View accessible role="progressbar" aria-label={label ?? t('progress')} aria-valuenow={percent}>
      <View style={[styles.track, { height }]}>
        <View style={{ width: `${percent}%`, backgroundColor: color }} />
      </View>
      {marker && (
        <Picture
          name={marker}
          size={2 * height}
          style={[styles.marker, { left: `${percent}%`, top: -0.6 * height, marginLeft: -2 * height * share }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  track: {
    ...outline,
    flexDirection: 'row',
    borderWidth: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
});
