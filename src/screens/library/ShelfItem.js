import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, outline, radii, spacing } from '../../theme';
import { bylineOf } from './bylineOf';
import { Illustration } from './Illustration';
import { ItemMark } from './ItemMark';

const MARGIN = 7;
const INNER_RADIUS = radii.medium - outline.borderWidth;

export const ShelfItem = memo(function ShelfItem({ item, width, mark, readable, onOpen }) {
  const { t } = useTranslation('library');
  const side = width - 2 * (MARGIN + outline.borderWidth);
  const title = item.title.text;
  const byline = bylineOf(item, t);
  const greyed = mark === 'unavailable';
  return (
    <Tap
      testID={`item-${item.id}`}
      label={[title, byline, readable && t('readable'), t(`mark.${mark}`)].filter(Boolean).join('，')}
      color={greyed ? colors.faint : colors.white}
      onPress={() => onOpen(item.id, mark)}
      style={[styles.item, greyed && styles.flat]}
    >
      {/* Pictures that could not load offline get another try when the network is back. */}
      <Illustration key={greyed} layers={item.cover} side={side} style={greyed ? styles.greyCover : styles.cover} />
      <View style={[styles.caption, greyed && styles.flat]}>
        <Label size={title.length * 18 < side - spacing.sm ? 18 : 14} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {title}
        </Label>
        {byline !== '' && (
          <Label size={byline.length > 12 ? 11 : 13} color={colors.muted} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {byline}
          </Label>
        )}
      </View>
      {readable && (
        <View testID="readable" style={styles.ribbon}>
          <Picture name="seedling" size={20} />
          <Label size={14} allowFontScaling={false}>
            {t('readable')}
          </Label>
        </View>
      )}
      <ItemMark mark={mark} />
    </Tap>
  );
});

const cover = { borderTopLeftRadius: INNER_RADIUS, borderTopRightRadius: INNER_RADIUS };

const styles = StyleSheet.create({
  item: { margin: MARGIN },
  flat: { boxShadow: 'none', borderColor: colors.muted },
  cover,
  greyCover: { ...cover, opacity: 0.35, filter: 'grayscale(1)' },
  caption: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 52,
    paddingHorizontal: spacing.xs,
    borderTopWidth: outline.borderWidth,
    borderColor: colors.ink,
  },
  ribbon: {
    position: 'absolute',
    top: 5,
    left: 5,
    flexDirection: 'row',
    alignItems: 'center',
    height: 30,
    gap: 2,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radii.round,
    backgroundColor: colors.cream,
  },
});
