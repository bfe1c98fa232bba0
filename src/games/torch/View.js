import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';
import { Host } from '../../components/Host';
import { colors } from '../../theme';
import { forestTints } from '../../theme/games.js';
import {
  At,
  Box,
  Drawing,
  Enter,
  Lineup,
  Loop,
  Prop,
  Spot,
  Sprite,
  Tile,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { answerOf } from '../rules/questions.js';
import { Forest } from './Forest.js';
import { LIGHT, Light, Torch } from './Light.js';
import { litBush } from './rounds.js';

const ANIMALS = ['owl', 'raccoon', 'fox', 'bear', 'koala', 'rabbit-face', 'mouse-face'];
const STEP_OUT_MS = 250;
const animalOf = (roundIndex, bush) => ANIMALS[(roundIndex * 3 + bush) % ANIMALS.length];

function Hider({ glyph, animal }) {
  return (
    <Box w={80} h={108}>
      <Prop name={animal} x={40} y={25} size={52} />
      <At x={39} y={70} w={70}>
        <Tile text={glyph} w={70} h={66} />
      </At>
    </Box>
  );
}

function Eyes({ beat }) {
  return (
    <Loop from={{ x: -5, turn: -6 }} to={{ x: 5, turn: 6 }} ms={1100 + beat * 240}>
      <Drawing w={44} h={22}>
        {[11, 33].map((x) => (
          <G key={x} stroke="none">
            <Circle cx={x} cy={11} r={9} fill={colors.cream} />
            <Circle cx={x} cy={12} r={5} fill={colors.ink} />
            <Circle cx={x + 2} cy={10} r={1.6} fill={colors.white} />
          </G>
        ))}
      </Drawing>
    </Loop>
  );
}

/** Small creatures that only the torch finds, so that sweeping it about is worth while. */
function NightLife({ y }) {
  const { height } = useBoard();
  return (
    <>
      <Prop name="hedgehog" x={268} y={height - 54} size={50} />
      <Prop name="mushroom" x={160} y={height - 74} size={32} />
      <Prop name="snail" x={26} y={y + 12} size={34} />
      <Prop name="lady-beetle" x={334} y={y + 14} size={28} />
    </>
  );
}

/** A star comes out for each friend found. */
function Sky({ stars, y }) {
  return (
    <>
      <Prop name="crescent-moon" x={324} y={y} size={44} />
      {Array.from({ length: stars }, (_, index) => (
        <At key={index} x={28 + index * 35} y={y - 6 + (index % 2) * 12} w={26}>
          <Enter from={{ y: 120, scale: 0, turn: 180 }} ms={700}>
            <Sprite name="star" size={26} />
          </Enter>
        </At>
      ))}
    </>
  );
}

/** The finale: day breaks, and everyone who was found comes out to dance. */
function Morning({ rounds, horizon }) {
  const { height } = useBoard();
  return (
    <>
      <Forest horizon={horizon} bushes={[]} lit />
      <At x={310} y={horizon - 60} w={72}>
        <Enter from={{ y: 50, scale: 0.3, turn: -90 }} ms={900}>
          <Sprite name="sun" size={72} />
        </Enter>
      </At>
      <Lineup items={rounds} w={86} h={120} top={horizon + 10} bottom={height - 84}>
        {(round, index) => <Hider glyph={round.target.glyph} animal={animalOf(index, answerOf(round))} />}
      </Lineup>
    </>
  );
}

function Night({ round: { options }, roundIndex, made, solved, horizon, y }) {
  const { t } = useTranslation('games');
  const { height } = useBoard();
  const { length } = options;
  const bushes = useMemo(
    () => arrange(length, { y, stepX: length > 4 ? 116 : 164, stepY: height * 0.28, columns: length > 4 ? 3 : 2 }),
    [height, length, y],
  );
  const rest = { x: 262, y: height - 58 };
  const light = useSharedValue(rest);
  const lit = litBush(made);
  const hider = (bush) => <Hider glyph={options[bush].glyph} animal={animalOf(roundIndex, bush)} />;
  useSound('hoot', useAfter(solved, STEP_OUT_MS));

  return (
    <>
      <Forest horizon={horizon} bushes={bushes} />
      <Sky stars={roundIndex + Number(solved)} y={horizon - 62} />
      {bushes.map((place, bush) => (
        <Spot
          key={bush}
          id={`bush-${bush}`}
          label={t('torch.bush', { number: bush + 1 })}
          {...place}
          w={110}
          radius={55}
          invites={false}
        >
          <Eyes beat={bush} />
        </Spot>
      ))}
      <Torch x={92} y={height - 26} position={light} />
      <Spot
        id="light"
        label={options[lit]?.glyph ?? t('torch.light')}
        {...(bushes[lit] ?? rest)}
        w={LIGHT}
        radius={LIGHT / 2}
        z={2}
        position={light}
      />
      <Light position={light}>
        <Forest horizon={horizon} bushes={bushes} lit />
        <NightLife y={y} />
        {!solved &&
          bushes.map((place, bush) => (
            <At key={`${roundIndex}-${bush}`} {...place} w={110}>
              <Enter from={{ opacity: 0 }} delay={STEP_OUT_MS} ms={100}>
                {hider(bush)}
              </Enter>
            </At>
          ))}
      </Light>
      {solved && (
        <At {...bushes[lit]} w={110} z={4}>
          <Loop from={{ scale: 1.05, turn: -5 }} to={{ scale: 1.25, y: -14, turn: 5 }} ms={280}>
            {hider(lit)}
          </Loop>
        </At>
      )}
    </>
  );
}

export function TorchView(game) {
  const { height, slack, unit } = useBoard();
  const horizon = 58 + slack * 0.2;
  const Wood = game.finale ? Morning : Night;
  return (
    <>
      <Wood {...game} horizon={horizon} y={(horizon + height - 116) / 2} />
      <At x={54} y={height - 40} w={84}>
        <Drawing w={104}>
          <Circle cx={52} cy={52} r={52} fill={forestTints.beam} stroke="none" />
        </Drawing>
        <At x={42} y={38} w={84}>
          <Host size={84 * unit} mood={game.solved ? 'cheer' : 'idle'} />
        </At>
      </At>
    </>
  );
}
