import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, outline } from '../theme';
import { useBox } from './useBox';

/** Rolling ground that fills its parent from `top` down. */
export function Hills({ top, color = colors.grass }) {
  const [box, onLayout] = useBox();
  const { width, height } = box ?? {};
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.ground, { top }]}>
      {box && (
        <Svg width={width} height={height}>
          <Path
            d={`M-4 24Q${width * 0.22} -10 ${width * 0.5} 16T${width + 4} 10V${height + 4}H-4Z`}
            fill={color}
            stroke={colors.ink}
            strokeWidth={outline.borderWidth}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
