import { useEffect, useState } from 'react';
import { Circle } from 'react-native-svg';
import { BrushStroke, brushTimeOf } from '../../components/writing/BrushStroke';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { festivalTints } from '../../theme/games.js';
import {
  At,
  Box,
  Drawing,
  Enter,
  Glide,
  Loop,
  Spot,
  Sprite,
  Strokes,
  arrange,
  placeIn,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { Festival, Firework, Lantern } from './Festival.js';
import { SIDE, WICK } from './rounds.js';
import { moveTouched } from './wicks.js';

const ROPE = 8;
const HOOKS = [52, 126, 234, 308];
const LANTERN = 360;
const ARRIVAL_MS = 700;
const BURN_MS = 380;
const FIREWORKS = [
  { x: 80, down: 0.19, color: colors.cheek },
  { x: 270, down: 0.14, color: festivalTints.light },
  { x: 90, down: 0.81, color: colors.water },
  { x: 280, down: 0.83, color: colors.lavender },
];

/** The stroke that the pencil is running along as it shows the order once; past the last when it has done. */
function useRehearsal({ strokes, lit }) {
  const [index, setIndex] = useState(lit - 1);
  useEffect(() => {
    if (index >= strokes.length) return undefined;
    const timer = setTimeout(() => setIndex(index + 1), index < lit ? ARRIVAL_MS : brushTimeOf(strokes[index]));
    return () => clearTimeout(timer);
  }, [index, lit, strokes]);
  return index;
}

function Wick() {
  return (
    <Enter>
      <Loop from={{ scale: 0.9, turn: -8 }} to={{ scale: 1.1, turn: 8 }} ms={480}>
        <Sprite name="fire" size={30} />
      </Loop>
    </Enter>
  );
}

function Glow({ w }) {
  return (
    <Drawing w={w} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={festivalTints.glow} stroke="none" />
      <Circle cx={50} cy={50} r={44} fill={festivalTints.glow} stroke="none" />
    </Drawing>
  );
}

function GreatLantern({ round, made, missed, moves, solved, makeMove, frame }) {
  const { unit } = useBoard();
  const { strokes, steps } = round;
  const rehearsed = useRehearsal(round);
  const rehearsing = made.length + missed.length === 0 && rehearsed >= round.lit && rehearsed < strokes.length;
  const running = rehearsing ? rehearsed : made.at(-1)?.stroke;
  const wicks = steps[made.length] ?? [];
  const bright = useAfter(solved, BURN_MS);
  useSound('sparkle', bright);

  function touch(points) {
    const onGrid = points.map(({ x, y }) => [x - frame.x, y - frame.y].map((gap) => (gap / SIDE + 0.5) * GRID));
    const medians = strokes.map((stroke) => stroke.median);
    const move = moveTouched(onGrid, medians, moves);
    if (move) makeMove(move);
  }
  const layer = (children) => (
    <At {...frame} w={SIDE}>
      {children}
    </At>
  );
  const ink = (shown, color, delay) => (
    <Enter from={{ opacity: 0 }} delay={delay}>
      <Strokes strokes={shown} side={SIDE} color={color} edge={bright ? color : festivalTints.dark} />
    </Enter>
  );

  return (
    <>
      {bright &&
        layer(
          <Enter from={{ scale: 0.7 }}>
            <Glow w={440} />
          </Enter>,
        )}
      {layer(
        <Enter from={{ y: -120, scale: 0.3 }}>
          <Lantern w={LANTERN} bright={bright} />
        </Enter>,
      )}
      {layer(ink(strokes, festivalTints.unlitStroke, 200))}
      {layer(
        ink(
          wicks.map(({ stroke }) => strokes[stroke]),
          festivalTints.openStroke,
          200,
        ),
      )}
      {layer(ink(strokes.slice(0, running ?? round.lit), festivalTints.light, 200))}
      {running !== undefined && (
        <At key={`${rehearsing} ${running}`} {...frame} w={SIDE}>
          <BrushStroke stroke={strokes[running]} size={rehearsing ? SIDE * unit : 0} />
          {ink([strokes[running]], festivalTints.light, BURN_MS)}
        </At>
      )}
      <Spot id="paper" {...frame} w={SIDE} onTrace={touch} onTouch={(point) => touch([point])} />
      {wicks.map(({ stroke, at }) => (
        <Spot
          key={`${made.length} ${stroke}`}
          id={`wick-${stroke}`}
          label={strokes[stroke].name}
          {...placeIn(frame, at)}
          w={WICK}
          radius={WICK / 2}
          z={2}
          onTrace={touch}
        >
          <Glide to={{ scale: rehearsing ? 0.5 : 1 }} ms={250}>
            <Wick />
          </Glide>
        </Spot>
      ))}
    </>
  );
}

/** One small lantern for each character. In the finale they come forward among the fireworks. */
function LanternString({ rounds, litCount, finale, y }) {
  const w = finale ? 150 : 60;
  const places = finale
    ? arrange(rounds.length, { y, stepX: 166, stepY: 172, columns: 2 })
    : rounds.map((_, index) => ({ x: HOOKS[index], y: ROPE + 33 }));
  return places.map((place, index) => (
    <At key={`${finale} ${index}`} {...place} w={w}>
      <Enter from={{ y: ROPE - place.y, scale: 0.4 }} delay={index * 90} ms={600}>
        <Loop from={{ turn: -4 }} to={{ turn: 4, y: finale ? -14 : 0 }} ms={(finale ? 480 : 1500) + index * 130}>
          <Box w={w}>
            <Lantern w={w} bright={index < litCount} />
            {index < litCount && (
              <At x={w / 2} y={w / 2} w={w}>
                <Strokes strokes={rounds[index].strokes} side={w * 0.72} color={festivalTints.light} />
              </At>
            )}
          </Box>
        </Loop>
      </Enter>
    </At>
  ));
}

export function LanternsView({ rounds, roundIndex, finale, ...game }) {
  const { width, height, slack } = useBoard();
  const frame = { x: width / 2, y: 236 + slack * 0.4, side: SIDE };
  return (
    <>
      <Festival rope={ROPE} cordTo={finale ? ROPE : frame.y} />
      {finale &&
        FIREWORKS.map(({ down, ...burst }, index) => (
          <Firework key={index} {...burst} y={down * height} delay={index * 210} />
        ))}
      <LanternString rounds={rounds} litCount={roundIndex + Number(game.solved)} finale={finale} y={height / 2} />
      {!finale && <GreatLantern key={roundIndex} {...game} frame={frame} />}
    </>
  );
}
