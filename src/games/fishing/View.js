import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { Host } from '../../components/Host';
import { colors } from '../../theme';
import { pondTints } from '../../theme/games.js';
import {
  At,
  Box,
  Drawing,
  Enter,
  Glide,
  Lineup,
  Loop,
  Spot,
  Thread,
  Zoom,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { answerOf } from '../rules/questions.js';
import { FISH, Fish } from './Fish.js';
import { Pond } from './Pond.js';

const BITE_MS = 280;
const LEAP = { from: { y: 12, turn: -24, scale: 0.8 }, to: { y: -26, turn: 28, scale: 0.95 }, ms: 420 };
const tintOf = (index) => pondTints.fish[index % pondTints.fish.length];

function Boat({ surface, catches, cheering }) {
  const { unit } = useBoard();
  return (
    <At x={122} y={surface - 40} w={230} h={120}>
      <Box w={230} h={120}>
        <At x={104} y={48} w={80}>
          <Host size={80 * unit} mood={cheering ? 'cheer' : 'idle'} />
        </At>
        {Array.from({ length: catches }, (_, index) => (
          <At key={index} x={24 + (index % 5) * 11} y={70 - Math.floor(index / 5) * 13} w={42}>
            <Enter from={{ x: 150, y: -20, scale: 2 }}>
              <Glide to={{ turn: 55 + ((index * 23) % 60) }}>
                <Zoom by={0.28}>
                  <Fish color={tintOf(index)} />
                </Zoom>
              </Glide>
            </Enter>
          </At>
        ))}
        <At x={115} y={60} w={230} h={120}>
          <Drawing w={230} h={120}>
            <Path d="M132 58Q170 14 223 10" fill="none" strokeWidth={4} />
            <Path d="M4 76H166Q160 114 128 114H42Q10 114 4 76Z" fill={colors.peach} />
            <Path d="M22 92H148" fill="none" stroke={colors.white} strokeWidth={4} />
          </Drawing>
        </At>
      </Box>
    </At>
  );
}

function Hook() {
  return (
    <Drawing w={64} h={88}>
      <Path d="M32 54V73A10 10 0 0 1 12 73V67L17 71" fill="none" />
      <Circle cx={32} cy={44} r={13} fill={colors.white} />
      <Path d="M19 44A13 13 0 0 1 45 44Z" fill={colors.coral} />
    </Drawing>
  );
}

/** The finale: the whole catch is let go, and dances with its characters. */
function Shoal({ glyphs, surface }) {
  const { height } = useBoard();
  return (
    <Lineup
      items={glyphs}
      w={FISH.w + 8}
      h={FISH.h + 24}
      top={surface + 24}
      bottom={height - 30}
      source={{ x: 60, y: surface }}
      dance={LEAP}
    >
      {(glyph, index) => <Fish glyph={glyph} color={tintOf(index)} />}
    </Lineup>
  );
}

export function FishingView({ rounds, round, roundIndex, solved, finale }) {
  const { t } = useTranslation('games');
  const { height, slack } = useBoard();
  const surface = 100 + slack * 0.15;
  const rodTip = { x: 230, y: surface - 90 };
  const rest = { x: rodTip.x, y: surface - 8 };
  const hook = useSharedValue(rest);
  const reeled = useAfter(solved, BITE_MS);
  useSound('splash', reeled);

  const depth = height - surface - 50;
  const middle = surface + 30 + depth / 2;
  const rows = Math.ceil(round.options.length / 2);
  const places = arrange(round.options.length, {
    y: middle,
    stepX: 172,
    stepY: Math.min(depth / rows, 150),
    columns: 2,
  });
  const answer = answerOf(round);
  const bite = { x: places[answer].x - 56, y: places[answer].y - 22 };

  return (
    <>
      <Pond surface={surface} />
      <Boat surface={surface} catches={finale ? 0 : roundIndex} cheering={solved} />
      {finale ? (
        <Shoal glyphs={[...new Set(rounds.map(({ target }) => target.glyph))]} surface={surface} />
      ) : (
        round.options.map(({ glyph }, index) => (
          <Spot
            key={`${roundIndex}-${index}`}
            id={`fish-${index}`}
            label={glyph}
            radius={46}
            {...FISH}
            {...(reeled && index === answer ? { x: rest.x + 46, y: rest.y + 14 } : places[index])}
          >
            <Glide to={reeled ? (index === answer ? { turn: 22 } : { x: -160, opacity: 0 }) : {}}>
              <Enter from={{ x: 220, opacity: 0 }} ms={560} delay={index * 50}>
                <Loop from={{ x: 9, y: -4, turn: -3 }} to={{ x: -9, y: 4, turn: 3 }} ms={1500 + index * 270}>
                  <Fish glyph={glyph} color={tintOf(index + roundIndex)} />
                </Loop>
              </Enter>
            </Glide>
          </Spot>
        ))
      )}
      <Thread from={rodTip} position={hook} />
      <Spot
        id="hook"
        label={t('fishing.hook')}
        w={68}
        radius={34}
        z={3}
        position={hook}
        {...(solved ? (reeled ? { x: rest.x, y: rest.y - 38 } : bite) : rest)}
      >
        <Hook />
      </Spot>
    </>
  );
}
