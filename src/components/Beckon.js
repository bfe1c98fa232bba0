import { View } from 'react-native';
import { HintHand } from './HintHand';
import { useBox } from './useBox';
import { useStillness } from './useStillness';

/** Wraps the control that a child should press next: after a spell of stillness a hand taps it. */
export function Beckon({ resetKey, style, children }) {
  const [box, onLayout] = useBox();
  const still = useStillness(resetKey);
  return (
    <View onLayout={onLayout} style={style}>
      {children}
      {still && box && <HintHand from={{ x: box.width * 0.55, y: box.height * 0.5 }} />}
    </View>
  );
}
