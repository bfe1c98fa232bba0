import { View } from 'react-native';
import { IdleHand } from './IdleHand';
import { useBox } from './useBox';

/** Wraps the control that a child should press next: after a spell of stillness a hand taps it. */
export function Beckon({ resetKey, style, children }) {
  const [box, onLayout] = useBox();
  return (
    <View onLayout={onLayout} style={style}>
      {children}
      {box && <IdleHand x={box.width * 0.55} y={box.height * 0.5} resetKey={resetKey} />}
    </View>
  );
}
