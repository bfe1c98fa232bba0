import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Grid } from '../../components/Grid';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { stickerFor } from '../../learning/rewards';
import { voice } from '../../services/voice';
import { colors } from '../../theme';

const BACKINGS = [
  colors.cream,
  colors.mist,
  colors.blush,
  colors.meadow,
  colors.lavender,
  colors.white,
  colors.mustard,
];

export function StickerAlbum({ lessons, columns }) {
  const { t } = useTranslation('me');
  return (
    <Grid
      data={lessons}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      renderItem={({ item: lesson }) => (
        <Tap
          round
          label={t('sticker', { mode: t(`common:mode.${lesson.mode}`), ordinal: lesson.ordinal })}
          color={BACKINGS[lesson.number % BACKINGS.length]}
          onPress={() => voice.say(t('say.sticker', { ordinal: lesson.ordinal }))}
          style={styles.sticker}
        >
          <Picture name={stickerFor(lesson)} size={50} />
        </Tap>
      )}
    />
  );
}

const styles = StyleSheet.create({ sticker: { width: 76, height: 76, marginVertical: 8, alignSelf: 'center' } });
