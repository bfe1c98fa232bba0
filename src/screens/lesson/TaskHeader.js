import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../components/Picture';
import { RoundButton } from '../../components/RoundButton';
import { colors, outline, radii, sizes, spacing } from '../../theme';

export function TaskHeader({ onClose, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <RoundButton testID="leave" icon="x" label={t('close')} onPress={onClose} />
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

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
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  middle: { flex: 1, gap: spacing.xs + 1 },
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
