import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Beckon } from '../../components/Beckon';
import { Glyph } from '../../components/Glyph';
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
import { colors, outline, radii, spacing } from '../../theme';
import { lessonSubtitle } from './lessonTitle';

const DETOURS = {
  review: { picture: 'droplet', color: colors.white },
  read: { picture: 'books', color: colors.cream },
};

function BigButton({ step, size, onPress }) {
  const { t } = useTranslation('home');
  const phase = useLoop(1800);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.12 * Math.sin(phase.get() * Math.PI) ** 2 }] }));
  const detour = DETOURS[step];
  return (
    <Beckon>
      <Tap
        round
        testID="go"
        label={t(`step.${step}`)}
        color={detour?.color ?? colors.coral}
        onPress={onPress}
        style={{ width: size, height: size }}
      >
        <Animated.View style={pulse}>
          {detour ? (
            <Picture name={detour.picture} size={size / 2} />
          ) : (
            <Svg width={size / 2} height={size / 2} viewBox="0 0 24 24">
              <Path
                d="M7 3l14 9-14 9z"
                fill={colors.white}
                stroke={colors.ink}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </Animated.View>
      </Tap>
    </Beckon>
  );
}

function Characters({ glyphs, box }) {
  const rows = glyphs.length > 5 && box.height > 340 ? 2 : 1;
  const perRow = Math.ceil(glyphs.length / rows);
  const pitch = Math.min((box.width - 2 * spacing.lg) / perRow, box.height * (rows > 1 ? 0.17 : 0.22));
  const size = pitch * 0.88;
  return (
    <View style={[styles.characters, { width: pitch * perRow + 1 }]}>
      {glyphs.map((glyph) => (
        <View
          key={glyph}
          style={[
            styles.character,
            size > 36 && styles.tile,
            { width: size, height: size, margin: (pitch - size) / 2 },
          ]}
        >
          <Glyph glyph={glyph} size={size > 36 ? size * 0.66 : size * 0.84} />
        </View>
      ))}
    </View>
  );
}

export function LessonCard({ lesson, step, needsMembership, onGo }) {
  const { t } = useTranslation();
  const [box, onLayout] = useBox();
  const prompt = useLine(`home:say.${needsMembership && step === 'read' ? 'askParent' : step}`);
  const replay = usePrompt(prompt);
  const figure = box && Math.min(box.width * 0.36, box.height * 0.34);

  return (
    <Panel testID="lesson-card" color={colors.mist} onLayout={onLayout} style={styles.card}>
      <LinearGradient colors={[colors.mist, colors.cream]} style={StyleSheet.absoluteFill} />
      <Hills top="68%" />
      <View style={styles.heading}>
        <View>
          <Label role="heading" size={26}>
            {t('lesson', { ordinal: lesson.ordinal })}
          </Label>
          <Label size={15}>{lessonSubtitle(lesson)}</Label>
        </View>
        <Picture name={needsMembership ? 'locked' : 'sun'} size={56} />
      </View>
      {box && (
        <>
          <Characters glyphs={lesson.characterIds} box={box} />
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
  card: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  characters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', alignSelf: 'center' },
  character: { alignItems: 'center', justifyContent: 'center' },
  tile: { ...outline, borderRadius: radii.small, backgroundColor: colors.white },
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
