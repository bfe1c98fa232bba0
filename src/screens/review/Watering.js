import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { PromptBar } from '../../components/PromptBar';
import { Sparkles } from '../../components/Sparkles';
import { useAfterPause } from '../../components/useAfterPause';
import { useBox } from '../../components/useBox';
import { useHop } from '../../components/useHop';
import { useLine } from '../../components/useLine';
import { useLoop } from '../../components/useLoop';
import { feedback } from '../../services/feedback';
import { useLearner, useReviewItems } from '../../stores/learner';
import { TaskArea } from '../lesson/TaskArea';
import { PottedPlant } from './PottedPlant';

const POUR_MS = 900;
export const WATERING_MS = 2200;
const DROPS = [0, 1, 2];

function Drop({ index, size, fall }) {
  const falling = useAnimatedStyle(() => {
    const along = (fall.get() + index / DROPS.length) % 1;
    return { transform: [{ translateX: size * (0.3 + 0.14 * index) }, { translateY: size * (0.55 + 0.55 * along) }] };
  });
  return (
    <Animated.View style={[styles.drop, falling]}>
      <Picture name="droplet" size={size * 0.16} />
    </Animated.View>
  );
}

/** The reward for a right answer: the plant is watered, and grows out of `boxBefore`. */
export function Watering({ card, boxBefore, onDone }) {
  const { band } = useLearner();
  const { box, mastered } = useReviewItems()[card.id];
  const [area, onLayout] = useBox();
  const [grown, setGrown] = useState(false);
  const size = area ? Math.min(area.width * 0.48, area.height * 0.4) : 0;
  const [hopping, hop] = useHop(size * 0.2);
  const fall = useLoop(450, !grown);
  const text = useLine(mastered ? 'review:say.tree' : 'review:say.grown');

  useEffect(() => {
    feedback(grown ? 'sparkle' : 'splash');
  }, [grown]);
  useAfterPause(true, POUR_MS, () => {
    setGrown(true);
    hop();
  });
  useAfterPause(true, WATERING_MS, onDone);

  return (
    <>
      <TaskArea testID="watering" onLayout={onLayout} style={styles.area}>
        {area && (
          <View style={{ paddingTop: size * 0.6 }}>
            <Animated.View style={hopping}>
              <PottedPlant
                characterId={card.id}
                box={grown ? box : boxBefore}
                mastered={grown && mastered}
                thirsty={!grown}
                size={size}
              />
              {grown && (
                <View style={[styles.crown, { height: size * 0.8 }]}>
                  <Sparkles />
                </View>
              )}
            </Animated.View>
            {!grown && DROPS.map((index) => <Drop key={index} index={index} size={size} fall={fall} />)}
            <Picture name="watering-can" size={size * 0.85} style={[styles.can, !grown && styles.tipped]} />
          </View>
        )}
      </TaskArea>
      <PromptBar quiet={band === 'older' && !mastered} text={text} mood="cheer" />
    </>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center' },
  crown: { position: 'absolute', left: 0, right: 0 },
  drop: { position: 'absolute', left: 0, top: 0 },
  can: { position: 'absolute', left: '58%', top: '-4%' },
  tipped: { transform: [{ rotate: '-40deg' }] },
});
