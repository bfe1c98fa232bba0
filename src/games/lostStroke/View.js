import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { beachTints } from '../../theme/games.js';
import {
  At,
  Box,
  Drawing,
  Enter,
  Glide,
  Letters,
  Lineup,
  Loop,
  Prop,
  Spot,
  Sprite,
  Strokes,
  Tile,
  arrange,
  placeIn,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { boxOf } from '../rules/strokes.js';
import { Beach, CASTLE, Sandcastle, Sea, WAVE_MS } from './Beach.js';

const WHOLE_MS = 2200;
const PLACE = 68;
const SWELL = { to: { scale: 1.05, y: -4 }, ms: 420 };

function Crab({ size, cheering, beat }) {
  return (
    <>
      <Tile w={size} radius={22} />
      <Loop from={{ x: -5, y: -8, turn: -6 }} to={{ x: 5, y: -8, turn: 6 }} ms={cheering ? 160 : 700 + beat * 110}>
        <Sprite name="crab" size={size * 0.62} />
      </Loop>
    </>
  );
}

function Dimple({ x, y }) {
  return (
    <At x={x} y={y} w={34} z={3}>
      <Drawing w={34}>
        <Circle
          cx={17}
          cy={17}
          r={14}
          fill={colors.white}
          fillOpacity={0.5}
          stroke={colors.teal}
          strokeDasharray={[3, 5.8]}
        />
      </Drawing>
    </At>
  );
}

/** The character is whole at first; a wave covers it and leaves it a stroke short. A quick child need not wait. */
function Tide({ round: { left, lost, offers, places }, begun, solved, frame, shore, crabsY }) {
  const { t } = useTranslation('games');
  const waveCame = useAfter(!begun, WHOLE_MS);
  const washed = useAfter(true, WHOLE_MS + WAVE_MS) || begun;
  useSound('surf', waveCame);
  const size = offers.length > 3 ? 76 : 84;
  const stands = arrange(offers.length, { y: crabsY, stepX: offers.length > 3 ? 87 : 110 });
  const gap = placeIn(frame, places.find(({ isGap }) => isGap).at);
  const arriving = (children) => (
    <Glide to={washed ? {} : { opacity: 0.35 }}>
      <Enter from={{ x: 420 }} ms={800}>
        {children}
      </Enter>
    </Glide>
  );

  return (
    <>
      {places.map(({ at }, index) => (
        <Spot
          key={index}
          id={`place-${index}`}
          label={t('lostStroke.place', { number: index + 1 })}
          {...placeIn(frame, at)}
          w={PLACE}
          radius={PLACE / 2}
        />
      ))}
      <At {...frame} w={frame.side} z={2}>
        <Enter from={{ scale: 0.8, opacity: 0 }}>
          <Strokes strokes={washed ? left : [...left, lost]} side={frame.side} color={beachTints.groove} />
        </Enter>
      </At>
      {washed && !solved && places.map(({ at }) => <Dimple key={at.join()} {...placeIn(frame, at)} />)}
      <Sea shore={shore} reach={frame.y + frame.side / 2 + 14 - shore} high={waveCame && !washed} />
      {stands.map(({ x, y }, index) => (
        <At key={index} x={x} y={y + size * 0.31} w={size} h={size * 1.62} z={5}>
          {arriving(<Crab size={size} cheering={solved} beat={index} />)}
        </At>
      ))}
      {offers.map((stroke, index) => {
        const { w, h } = boxOf([stroke]);
        const home = solved && stroke.name === lost.name;
        const onSign = Math.min(0.8, (size * 0.78 * GRID) / Math.max(w, h) / frame.side);
        return (
          <Spot
            key={index}
            id={`stroke-${index}`}
            label={stroke.name}
            say={stroke.name}
            {...(home ? gap : stands[index])}
            w={size}
            radius={22}
            z={6}
            scale={home ? 1 : onSign}
            heldScale={Math.min(1, onSign * 1.7)}
          >
            {arriving(<Strokes centred strokes={[stroke]} side={frame.side} color={colors.highlight} />)}
          </Spot>
        );
      })}
    </>
  );
}

/** The finale: each mended character gets a sandcastle, out of the waves' reach. */
function Castles({ glyphs, shore }) {
  const { height } = useBoard();
  return (
    <Lineup items={glyphs} w={CASTLE.w + 8} h={CASTLE.h + 32} top={shore} bottom={height - 16} dance={SWELL} z={5}>
      {(glyph, index) => (
        <Box {...CASTLE}>
          <Sandcastle />
          <At x={54} y={84} w={66}>
            <Letters text={glyph} size={50} />
          </At>
          <Prop
            name="crab"
            x={54}
            y={134}
            size={40}
            from={{ x: -26, turn: -10 }}
            to={{ x: 26, turn: 10 }}
            ms={420 + index * 70}
          />
        </Box>
      )}
    </Lineup>
  );
}

export function LostStrokeView({ rounds, round, roundIndex, made, missed, solved, finale }) {
  const { width, height, slack } = useBoard();
  const shore = 26 + slack * 0.2;
  const side = 246 + slack * 0.26;
  const frame = { x: width / 2, y: shore + 8 + slack * 0.2 + side / 2, side };
  return (
    <>
      <Beach shore={shore} y={frame.y} side={side} />
      {finale ? (
        <>
          <Sea shore={shore} reach={0} />
          <Castles glyphs={[...new Set(rounds.map(({ glyph }) => glyph))]} shore={shore} />
        </>
      ) : (
        <Tide
          key={roundIndex}
          round={round}
          begun={made.length + missed.length > 0}
          solved={solved}
          frame={frame}
          shore={shore}
          crabsY={height - 88 - slack * 0.08}
        />
      )}
    </>
  );
}
