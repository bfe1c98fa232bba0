import { StyleSheet } from 'react-native';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { colors, spacing } from '../../theme';

export const Note = (props) => <Label size={14} color={colors.muted} {...props} />;

/** A titled panel. Its `note` says, at the foot, what the figures or choices mean. */
export function Section({ title, note, children, ...rest }) {
  return (
    <Panel style={styles.section} {...rest}>
      {title && (
        <Label role="heading" size={20}>
          {title}
        </Label>
      )}
      {children}
      {note && <Note>{note}</Note>}
    </Panel>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, padding: spacing.lg } });
