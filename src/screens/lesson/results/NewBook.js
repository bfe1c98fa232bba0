import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Tap } from '../../../components/Tap';
import { colors, outline, radii, spacing } from '../../../theme';
import { Illustration } from '../../library/Illustration';

export function NewBook({ book, size, onOpen }) {
  const { t } = useTranslation('lesson');
  return (
    <Tap
      testID="new-book"
      label={t('newBook', { title: book.title.text })}
      color={colors.coral}
      onPress={() => onOpen(book.id)}
      style={styles.book}
    >
      <Illustration layers={book.cover} side={size} style={styles.cover} />
      <Picture name="open-book" size={size * 0.44} style={styles.mark} />
    </Tap>
  );
}

const INNER_RADIUS = radii.small - outline.borderWidth;

const styles = StyleSheet.create({
  book: { paddingLeft: spacing.md, borderRadius: radii.small },
  cover: { borderTopRightRadius: INNER_RADIUS, borderBottomRightRadius: INNER_RADIUS },
  mark: { position: 'absolute', right: -spacing.sm, bottom: '-20%' },
});
