import { Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { gorgeTints } from '../../theme/games.js';
import { At, Box, Drawing, Letters, Loop, Sprite, Tile } from '../kit';
import { isWord } from '../rules/words.js';
import { PLANK } from './layout.js';

const DASHED = { fill: colors.cream, stroke: colors.highlight, strokeDasharray: '7 7' };

export function Plank({ token, color = gorgeTints.plank, dancing }) {
  const { text, w = PLANK.w, place } = token;
  const plank = (
    <Tile text={isWord(token) && text} w={w - 2} h={PLANK.h} radius={8} color={color}>
      <At x={w / 2 + 2} y={PLANK.h / 2} w={30}>
        <Letters text={text} size={26} />
      </At>
    </Tile>
  );
  if (!dancing) return plank;
  return (
    <Loop to={{ y: -7 }} ms={260} delay={place * 90}>
      {plank}
    </Loop>
  );
}

export function Gap({ picture }) {
  return (
    <Box {...PLANK}>
      <Drawing {...PLANK}>
        <Rect x={3} y={2} width={PLANK.w - 6} height={PLANK.h - 4} rx={8} {...DASHED} />
      </Drawing>
      <At x={PLANK.w / 2} y={PLANK.h / 2} w={44}>
        {picture ? <Sprite name={picture} size={42} /> : <Letters text="?" size={34} color={colors.highlight} />}
      </At>
    </Box>
  );
}
