import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { PopIn } from '../../../components/PopIn';
import { Sparkles } from '../../../components/Sparkles';
import { Tap } from '../../../components/Tap';
import { useAfterPause } from '../../../components/useAfterPause';
import { useLoop } from '../../../components/useLoop';
import { feedback } from '../../../services/feedback';

const OPENS_ITSELF_MS = 2600;

/** The lesson's sticker, in a parcel that rattles until it is opened. */
export function Gift({ sticker, size }) {
  const { t } = useTranslation('lesson');
  const [cheers, setCheers] = useState(0);
  const opened = cheers > 0;
  const phase = useLoop(420, !opened);
  const rattling = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.round(7 * Math.sin(2 * Math.PI * phase.get()))}deg` }],
  }));

  function cheer() {
    feedback('sparkle');
    setCheers(cheers + 1);
  }
  useAfterPause(!opened, OPENS_ITSELF_MS, cheer);

  return (
    <Tap
      round
      quiet
      testID="gift"
      label={t(opened ? 'sticker' : 'gift')}
      onPress={cheer}
      style={{ width: size, height: size }}
    >
      {opened ? (
        <PopIn>
          <Picture name={sticker} size={size * 0.68} />
        </PopIn>
      ) : (
        <Animated.View style={rattling}>
          <Picture name="wrapped-gift" size={size * 0.62} />
        </Animated.View>
      )}
      {opened && <Sparkles key={cheers} />}
    </Tap>
  );
}
