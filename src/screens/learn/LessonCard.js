import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Beckon } from '../../components/Beckon';
import { Hills } from '../../components/Hills';
import { Host } from '../../components/Host';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { useBox } from '../../components/useBox';
import { useLine } from '../../components/useLine';
import { useLoop } from '../../components/useLoop';
import { usePrompt } from '../../components/usePrompt';
import { useTabletScale } from '../../components/useTabletScale';
import { colors, outline, radii, spacing } from '../../theme';
import { PLANT_HEIGHT_IN_WIDTHS, PottedPlant } from '../review/PottedPlant';
import { Balloons } from './Balloons';
import { lessonSubtitle } from './lessonTitle';

const LESSON_LOOK = { picture: 'play-triangle', color: colors.coral, share: 0.5 };
const DETOUR_LOOKS = {
  review: { picture: 'watering-can', color: colors.sky, share: 0.68 },
  read: { picture: 'books', color: colors.mustard, share: 0.58 },
};
const HEADING_HEIGHT = 64;
const PLANTS_SHOWN = 3;

function BigButton({ step, size, onPress }) {
  const { t } = useTranslation('home');
  const phase = useLoop(1800);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.12 * Math.sin(phase.get() * Math.PI) ** 2 }] }));
  const { picture, color, share } = DETOUR_LOOKS[step] ?? LESSON_LOOK;
  return (
    <Beckon>
      <Tap
        round
        testID="go"
        label={t(`step.${step}`)}
        color={color}
        onPress={onPress}
        style={{ width: size, height: size }}
      >
        <Animated.View style={pulse}>
          <Picture name={picture} size={size * share} />
        </Animated.View>
      </Tap>
    </Beckon>
  );
}

function ThirstyPlants({ due, room }) {
  const size = Math.min(room.width / PLANTS_SHOWN - spacing.lg, room.height / PLANT_HEIGHT_IN_WIDTHS);
  return (
    <View style={styles.plants}>
      {due.slice(0, PLANTS_SHOWN).map(({ characterId, box }) => (
        <PottedPlant key={characterId} thirsty characterId={characterId} box={box} size={size} />
      ))}
    </View>
  );
}

function layOut({ width, height }, headingHeight) {
  const figure = Math.min(width * 0.36, height * 0.3);
  return { figure, room: { width: width - spacing.xl, height: height - headingHeight - figure - spacing.xl } };
}

/** The picture of the next thing to do, with the big button that does it. */
export function LessonCard({ lesson, step, due, needsMembership, onGo }) {
  const { t } = useTranslation();
  const [box, onLayout] = useBox();
  const prompt = useLine(`home:say.${needsMembership && step === 'read' ? 'askParent' : step}`);
  const replay = usePrompt(prompt);
  const scale = useTabletScale();
  const headingHeight = HEADING_HEIGHT * scale;
  const { figure, room } = box ? layOut(box, headingHeight) : {};
  const reviewing = step === 'review';
  const title = t('lesson', { ordinal: lesson.ordinal });

  return (
    <Panel testID="lesson-card" color={colors.mist} onLayout={onLayout} style={styles.card}>
      <LinearGradient colors={[colors.mist, colors.cream]} style={StyleSheet.absoluteFill} />
      {reviewing && <Hills top="42%" color={colors.meadow} />}
      <Hills top="72%" />
      <View style={[styles.heading, { height: headingHeight }]}>
        <View style={styles.fill}>
          <Label role="heading" size={24 * scale} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {reviewing ? t('home:thirsty', { count: due.length }) : title}
          </Label>
          <Label size={14 * scale} numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {reviewing ? t('home:upNext', { title }) : lessonSubtitle(lesson)}
          </Label>
        </View>
        <Picture name={needsMembership && !reviewing ? 'locked' : 'sun'} size={52 * scale} />
      </View>
      {box && (
        <>
          <View style={styles.room}>
            {reviewing ? (
              <ThirstyPlants due={due} room={room} />
            ) : (
              <Balloons characterIds={lesson.characterIds} room={room} />
            )}
          </View>
          <View style={styles.foot}>
            <Tap bare quiet testID="prompt" label={t('replay', { text: prompt })} onPress={replay}>
              <Host size={figure} mood="point" />
              <View style={styles.speaker}>
                <Icon name="volume-2" size={16} />
              </View>
            </Tap>
            <BigButton step={step} size={figure} onPress={onGo} />
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingBottom: spacing.md, overflow: 'hidden' },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: spacing.lg },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  plants: { flexDirection: 'row', gap: spacing.lg },
  foot: { flexDirection: 'row', justifyContent: 'space-evenly', alignItems: 'center' },
  speaker: {
    ...outline,
    borderWidth: 2,
    position: 'absolute',
    left: -4,
    top: '8%',
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.white,
  },
});
