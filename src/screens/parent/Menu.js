import { Children, Fragment } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { colors, outline, radii, sizes, spacing } from '../../theme';
import { Note } from './Section';

export function Menu({ children }) {
  return (
    <Panel>
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Panel>
  );
}

export function MenuRow({ icon, color = colors.mustard, title, detail, endIcon = 'chevron-right', busy, ...rest }) {
  return (
    <TouchableRipple role="button" disabled={busy} {...rest}>
      <View style={styles.row}>
        {icon && (
          <View style={[styles.badge, { backgroundColor: color }]}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <View style={styles.words}>
          <Label>{title}</Label>
          {detail && <Note>{detail}</Note>}
        </View>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.ink} />
        ) : (
          <Icon name={endIcon} size={20} color={colors.muted} />
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  rows: { borderRadius: radii.large - outline.borderWidth, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg, backgroundColor: colors.faint },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.childTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  badge: {
    ...outline,
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
  words: { flex: 1 },
});
