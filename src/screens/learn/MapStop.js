import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Host } from '../../components/Host';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Picture } from '../../components/Picture';
import { Stars } from '../../components/Stars';
import { Tap } from '../../components/Tap';
import { topics } from '../../course';
import { colors, outline, radii, spacing } from '../../theme';
import { STAGE_SCENERY } from './mapScenery';

export const STOP_HEIGHT = 132;
const MIDDLE = STOP_HEIGHT / 2;
const DISC = 78;
const ASIDE = 104;
const RIVER_EVERY = 7;

const STATE_COLORS = {
  locked: colors.faint,
  available: colors.mustard,
  inProgress: colors.coral,
  complete: colors.sage,
};
const STATE_ICONS = { available: 'play', inProgress: 'more-horizontal' };
const BENDS = [-0.9, 0.8, -0.6, 1, -1, 0.6];

const stopX = (index, width) => width / 2 + BENDS.at(index % BENDS.length) * Math.min(width * 0.22, 150);

function Ground({ index, width, scenery, hasRiver }) {
  const [below, here, above] = [index - 1, index, index + 1].map((stop) => stopX(stop, width));
  const path = `M${below} ${MIDDLE + STOP_HEIGHT}C${below} ${STOP_HEIGHT} ${here} ${STOP_HEIGHT} ${here} ${MIDDLE}C${here} 0 ${above} 0 ${above} ${-MIDDLE}`;
  const river = `M-20 ${MIDDLE}Q${width / 4} ${MIDDLE - 36} ${width / 2} ${MIDDLE}T${width + 20} ${MIDDLE}`;
  return (
    <Svg aria-hidden width={width} height={STOP_HEIGHT} fill="none">
      {hasRiver && <Path d={river} stroke={colors.ink} strokeWidth={66} />}
      {hasRiver && <Path d={river} stroke={colors.water} strokeWidth={60} />}
      <Path d={path} stroke={colors.ink} strokeWidth={38} />
      <Path d={path} stroke={scenery.path} strokeWidth={32} />
    </Svg>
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
        <Label size={16} allowFontScaling={false}>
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
  const x = stopX(index, width);
  const onLeft = x < width / 2;
  const hasRiver = index % RIVER_EVERY === 3 && !signed;
  const margin = Math.max(spacing.sm, width / 2 - 280);
  const label = [
    t('common:lesson', { ordinal: lesson.ordinal }),
    lesson.characterIds.join(''),
    t(`state.${state}`),
    needsMembership && t('premium'),
  ];

  return (
    <View style={styles.stop}>
      <Ground index={index} width={width} scenery={scenery} hasRiver={hasRiver} />
      <View style={[styles.aside, onLeft ? { right: margin } : { left: margin }]}>
        {signed ? (
          <Signpost lesson={lesson} />
        ) : (
          <Picture
            name={hasRiver ? scenery.swimmer : scenery.pictures[index % scenery.pictures.length]}
            size={index % 2 ? 52 : 76}
          />
        )}
      </View>
      {current && (
        <Host size={72} mood="point" style={[styles.host, { left: onLeft ? x + DISC / 2 - 4 : x - DISC / 2 - 70 }]} />
      )}
      <Tap
        round
        testID={`lesson-${lesson.id}`}
        label={label.filter(Boolean).join('，')}
        color={STATE_COLORS[state]}
        onPress={() => onPress(lesson)}
        style={[styles.disc, state === 'locked' && styles.flat, { left: x - DISC / 2 }]}
      >
        <Label size={26} allowFontScaling={false} color={state === 'locked' ? colors.muted : colors.ink}>
          {lesson.ordinal}
        </Label>
        {STATE_ICONS[state] && <Icon name={STATE_ICONS[state]} size={18} />}
        {state === 'complete' && <Stars count={stars} size={26} style={styles.stars} />}
        {needsMembership && <Picture name="locked" size={34} style={styles.padlock} />}
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  stop: { height: STOP_HEIGHT },
  disc: { position: 'absolute', top: MIDDLE - DISC / 2, width: DISC, height: DISC },
  flat: { boxShadow: 'none' },
  stars: { position: 'absolute', bottom: -16 },
  padlock: { position: 'absolute', top: -14, right: -14 },
  host: { position: 'absolute', top: MIDDLE - 46 },
  aside: { position: 'absolute', top: 0, bottom: 0, width: ASIDE, alignItems: 'center', justifyContent: 'center' },
  sign: {
    ...outline,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.cream,
  },
  post: { ...outline, borderTopWidth: 0, width: 14, height: 24, backgroundColor: colors.wood },
});
