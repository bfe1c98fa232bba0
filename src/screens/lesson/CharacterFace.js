import { StyleSheet, View } from 'react-native';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Pinyin } from '../../components/Pinyin';
import { PopIn } from '../../components/PopIn';
import { Tap } from '../../components/Tap';
import { useBox } from '../../components/useBox';
import { StrokeGlyph } from '../../components/writing/StrokeGlyph';
import { spokenForm } from '../../learning/distractors';
import { colors, radii, spacing } from '../../theme';
import { WordText } from './recognise/WordText';

/** A character as one large card to tap; one with a neutral tone is shown in its word. A `bare` card gives no clue. */
export function CharacterFace({ card, showPinyin, bare, caption, onPress }) {
  const [box, onLayout] = useBox();
  const spoken = spokenForm(card);
  const size = box && Math.min(box.width * 0.78, box.height * (showPinyin || caption ? 0.58 : 0.8));
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <Tap quiet testID="hear-character" label={spoken.text} onPress={onPress} style={styles.card}>
        {box && (
          <PopIn style={styles.face}>
            {spoken.text === card.glyph ? (
              <>
                {showPinyin && !bare && <Pinyin size={Math.max(22, size * 0.17)}>{card.pinyin}</Pinyin>}
                <StrokeGlyph strokes={card.strokes} size={size} />
              </>
            ) : (
              <WordText
                word={spoken}
                highlight={card.glyph}
                size={Math.min(size * 0.6, (box.width * 0.8) / spoken.text.length)}
                showPinyin={showPinyin && !bare}
              />
            )}
          </PopIn>
        )}
        {caption && (
          <Label center size={Math.max(18, size * 0.07)} color={colors.muted} numberOfLines={2} style={styles.caption}>
            {caption}
          </Label>
        )}
        {box && card.picture && !bare && (
          <Picture name={card.picture} size={Math.max(52, size * 0.3)} style={styles.picture} />
        )}
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { position: 'absolute', inset: 0, borderRadius: radii.large },
  face: { alignItems: 'center' },
  caption: { paddingHorizontal: spacing.lg },
  picture: { position: 'absolute', top: spacing.md, left: spacing.md },
});
