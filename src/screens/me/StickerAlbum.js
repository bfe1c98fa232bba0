import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../../components/Grid';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { lessons as allLessons } from '../../course';
import { stickerFor } from '../../learning/rewards';
import { voice } from '../../services/voice';
import { lessonAccess } from '../../stores/learner';
import { colors, outline, radii } from '../../theme';
import { ReplayDialog } from '../learn/ReplayDialog';

const BACKINGS = [colors.cream, colors.mist, colors.blush, colors.meadow, colors.lilac, colors.white, colors.mustard];
const LEAST_PITCH = 96;
const MOST_COLUMNS = 5;

/** The lessons, and then empty places to the end of the next row, as in a real album. */
function withEmptyPlaces(lessons, columns) {
  const length = Math.min(2 * columns - (lessons.length % columns || columns), allLessons.length - lessons.length);
  return [...lessons, ...Array.from({ length }, (_, place) => ({ id: `empty-${place}`, empty: true }))];
}

/** A sticker for each of the complete `lessons`. A tap offers its lesson and games again. */
export function StickerAlbum({ lessons, width }) {
  const { t } = useTranslation('me');
  const [opened, setOpened] = useState(null);
  const columns = Math.min(MOST_COLUMNS, Math.floor(width / LEAST_PITCH));
  const size = (0.84 * width) / columns;
  const disc = [styles.sticker, { width: size, height: size }];
  const places = useMemo(() => withEmptyPlaces(lessons, columns), [columns, lessons]);
  const open = (lesson) =>
    lessonAccess(lesson.id) === 'open' ? setOpened(lesson) : voice.say(t('say.sticker', { ordinal: lesson.ordinal }));

  const renderItem = ({ item: lesson }) =>
    lesson.empty ? (
      <View style={[disc, styles.empty]}>
        <Picture name="wrapped-gift" size={size * 0.46} />
      </View>
    ) : (
      <Tap
        round
        testID={`sticker-${lesson.id}`}
        label={t('sticker', { mode: t(`common:mode.${lesson.mode}`), ordinal: lesson.ordinal })}
        color={BACKINGS[lesson.number % BACKINGS.length]}
        onPress={() => open(lesson)}
        style={disc}
      >
        <Picture name={stickerFor(lesson)} size={size * 0.66} />
      </Tap>
    );

  return (
    <>
      <Grid
        data={places}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        getItemType={({ empty }) => (empty ? 'empty' : 'sticker')}
        renderItem={renderItem}
      />
      {opened && <ReplayDialog lesson={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  sticker: { marginVertical: 8, alignSelf: 'center' },
  empty: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderRadius: radii.round,
    opacity: 0.3,
  },
});
