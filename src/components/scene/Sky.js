import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';

const MOTIFS = {
  clouds: 'M-9 4a3.5 3.5 0 0 1 0-7 5.5 5.5 0 0 1 10.5-2 4 4 0 0 1 6.5 2 3.5 3.5 0 0 1 1 7z',
  stars: 'M0-3Q.5-.5 3 0 .5.5 0 3-.5.5-3 0-.5-.5 0-3zM9 6a.6.6 0 1 0 .01 0zM-8 8a.4.4 0 1 0 .01 0z',
  bubbles: 'M0-4a4 4 0 1 0 .01 0zM7 4a1.6 1.6 0 1 0 .01 0z',
};
// Across, down and size, on a sky 100 wide and 180 high.
const SCATTER = [
  [16, 18, 1.1],
  [56, 9, 0.6],
  [86, 27, 0.9],
  [42, 36, 0.5],
  [4, 56, 0.7],
  [98, 62, 0.6],
  [8, 160, 1.3],
  [48, 175, 0.8],
  [94, 152, 1],
];

export const Sky = memo(function Sky({ tints, motif }) {
  return (
    <LinearGradient aria-hidden colors={tints} style={styles.sky}>
      <Svg width="100%" height="100%" viewBox="0 0 100 180" preserveAspectRatio="xMidYMid slice">
        {SCATTER.map(([x, y, size]) => (
          <Path
            key={x}
            d={MOTIFS[motif]}
            transform={`translate(${x} ${y}) scale(${size})`}
            fill={colors.white}
            opacity={0.75}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({ sky: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
