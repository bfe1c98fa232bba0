import { memo } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { bathTints } from '../../theme/games.js';
import { At, Box, Drawing, Letters, Sprite } from '../kit';

export function Bubble({ size, tint, children }) {
  return (
    <Box w={size}>
      <Drawing w={size} viewBox="0 0 104 104">
        <Circle cx={52} cy={52} r={50} fill={bathTints.bubbles[tint % bathTints.bubbles.length]} />
        <Path d="M95 63A44.5 44.5 0 0 1 63 95" fill="none" stroke={colors.lavender} strokeWidth={3} />
        <Path d="M13 40A41 41 0 0 1 30 17M41 12h1" fill="none" stroke={colors.white} strokeWidth={7} />
      </Drawing>
      <At x={size / 2} y={size / 2} w={size}>
        {children}
      </At>
    </Box>
  );
}

/** Two bubbles become one, which holds their word and its picture if it has one. */
export const WordBubble = memo(function WordBubble({ round: { word, picture }, size, tint }) {
  return (
    <View aria-hidden>
      <Bubble size={size} tint={tint}>
        {picture && <Sprite name={picture} size={size * 0.36} />}
        <Letters text={word.text} size={size * (picture ? 0.27 : 0.36)} />
      </Bubble>
    </View>
  );
});
