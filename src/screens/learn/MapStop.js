import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Beckon } from '../../components/Beckon';
import { Host } from '../../components/Host';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Ripple } from '../../components/Ripple';
import { Stars } from '../../components/Stars';
import { Tap } from '../../components/Tap';
import { topics } from '../../course';
import { stickerFor } from '../../learning/rewards';
import { colors, outline, radii, spacing } from '../../theme';
import { MapGround } from './MapGround';
import { DISC, layOutStop, MIDDLE, SIGN_WIDTH, STOP_HEIGHT } from './mapLayout';
import { STAGE_SCENERY } from './mapScenery';

const RIVER_EVERY = 7;

const STATE_COLORS = {
  locked: colors.faint,
  available: colors.mustard,
  inProgress: colors.coral,
  complete: colors.white,
};

/** A locked stop shows only its number, an open one the play triangle, and a complete one its sticker and stars. */
function Face({ lesson, state, stars }) {
  const locked = state === 'locked';
  const number = (
    <Label center size={locked ? 26 : 14} allowFontScaling={false} color={locked ? colors.muted : colors.ink}>
      {lesson.ordinal}
    </Label>
  );
  if (locked) return number;
  const complete = state === 'complete';
  return (
    <>
      <Picture name={complete ? stickerFor(lesson) : 'play-triangle'} size={complete ? 50 : 40} />
      <View style={[styles.tag, styles.number]}>{number}</View>
      {complete && <Stars count={stars} size={26} style={styles.stars} />}
      {state === 'inProgress' && (
        <View style={[styles.tag, styles.unfinished]}>
          <Icon name="more-horizontal" size={18} />
        </View>
      )}
    </>
  );
}

function Signpost({ lesson }) {
  const { t } = useTranslation();
  const topic = lesson.mode === 'themed' && topics.find(({ id }) => id === lesson.topic);
  return (
    <>
      <View style={styles.sign}>
        {topic ? (
          <Picture name={topic.picture} size={36} />
        ) : (
          <Label size={14} allowFontScaling={false}>
            {t(`volume.${lesson.volume}`)}
          </Label>
        )}
        <Label size={15} allowFontScaling={false}>
          {topic ? topic.name : t('unit', { unit: lesson.unit })}
        </Label>
      </View>
      <View style={styles.post} />
    </>
  );
}

/** One lesson on the path, with the stretch of ground around it. */
export const MapStop = memo(function MapStop({
  lesson,
  index,
  width,
  state,
  stars,
  current,
  signed,
  needsMembership,
  onPress,
}) {
  const { t } = useTranslation('home');
  const scenery = STAGE_SCENERY[lesson.stage];
  const { x, signX, host, spots } = layOutStop({ index, width, signed, current });
  const hasRiver = index % RIVER_EVERY === 3 && !signed;
  const Place = current ? Beckon : View;
  const label = [
    t('common:lesson', { ordinal: lesson.ordinal }),
    lesson.characterIds.join(''),
    t(`state.${state}`),
    needsMembership && t('premium'),
  ];

  return (
    <View style={styles.stop}>
      <MapGround index={index} width={width} scenery={scenery} spots={spots} hasRiver={hasRiver} />
      {signed && (
        <View style={[styles.aside, { left: signX - SIGN_WIDTH / 2 }]}>
          <Signpost lesson={lesson} />
        </View>
      )}
      {current && (
        <View style={[styles.host, { left: host.x - host.size / 2, transform: [{ scaleX: host.facing }] }]}>
          <Host size={host.size} mood="point" />
        </View>
      )}
      <Place style={[styles.place, { left: x - DISC / 2 }]}>
        {current && <Ripple color={colors.coral} />}
        <Tap
          round
          testID={`lesson-${lesson.id}`}
          label={label.filter(Boolean).join('，')}
          color={STATE_COLORS[state]}
          onPress={() => onPress(lesson)}
          style={[styles.disc, state === 'locked' && styles.flat]}
        >
          <Face lesson={lesson} state={state} stars={stars} />
          {needsMembership && <Picture name="locked" size={34} style={styles.padlock} />}
        </Tap>
      </Place>
    </View>
  );
});

const styles = StyleSheet.create({
  stop: { height: STOP_HEIGHT },
  place: { position: 'absolute', top: MIDDLE - DISC / 2 },
  disc: { width: DISC, height: DISC },
  flat: { boxShadow: 'none' },
  tag: {
    ...outline,
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.round,
    backgroundColor: colors.cream,
  },
  number: { top: -10, left: -10, minWidth: 26 },
  unfinished: { bottom: -12 },
  stars: { position: 'absolute', bottom: -16 },
  padlock: { position: 'absolute', top: -14, right: -14 },
  host: { position: 'absolute', bottom: MIDDLE - DISC / 2 },
  aside: { position: 'absolute', top: 0, bottom: 0, width: SIGN_WIDTH, alignItems: 'center', justifyContent: 'center' },
  sign: {
    ...outline,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.small,
    backgroundColor: colors.cream,
  },
  post: { ...outline, borderTopWidth: 0, width: 14, height: 24, backgroundColor: colors.wood },
});
