import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/Glyph';
import { Label } from '../../components/Label';
import { Pinyin } from '../../components/Pinyin';
import { RoundButton } from '../../components/RoundButton';
import { Tap } from '../../components/Tap';
import { useTabletScale } from '../../components/useTabletScale';
import { pinyinChoice } from '../../stores/library';
import { colors, sizes, spacing } from '../../theme';
import { bylineOf } from './bylineOf';

const SHORT_TITLE = 7;

function PinyinSwitch({ on, scale }) {
  const { t } = useTranslation('library');
  return (
    <Tap
      round
      testID="pinyin-switch"
      label={t('pinyin')}
      selected={on}
      color={on ? colors.mustard : colors.white}
      onPress={() => pinyinChoice.set(!on)}
      style={{ width: sizes.childTarget * scale, height: sizes.childTarget * scale }}
    >
      {on && <Pinyin size={12 * scale}>{t('pinyinSample.pinyin')}</Pinyin>}
      <Glyph glyph={t('pinyinSample.glyph')} size={(on ? 20 : 24) * scale} />
    </Tap>
  );
}

/** Until the item has loaded, only the way out. */
export function ReaderHeader({ item, showPinyin, onClose }) {
  const { t } = useTranslation();
  const scale = useTabletScale();
  return (
    <View style={[styles.header, { height: 72 * scale }]}>
      <RoundButton testID="close-reader" icon="x" label={t('close')} onPress={onClose} />
      {item && (
        <>
          <View style={styles.titles}>
            <Label
              center
              role="heading"
              size={(item.title.text.length > SHORT_TITLE ? 15 : 22) * scale}
              numberOfLines={2}
              allowFontScaling={false}
            >
              {item.title.text}
            </Label>
            {item.byline.length > 0 && (
              <Label center size={14 * scale} color={colors.muted} numberOfLines={1} allowFontScaling={false}>
                {bylineOf(item, t)}
              </Label>
            )}
          </View>
          <PinyinSwitch on={showPinyin} scale={scale} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  titles: { flex: 1 },
});
