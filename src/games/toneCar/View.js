import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { feedback } from '../../services/feedback';
import { colors, fonts } from '../../theme';
import { desertTints } from '../../theme/games.js';
import { stripTone, toneOf } from '../../utils/pinyin.js';
import {
  At,
  Drawing,
  Enter,
  Glide,
  Letters,
  Lineup,
  Loop,
  OverBoard,
  Prop,
  Spot,
  Sprite,
  Tile,
  ToneMark,
  Trail,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { TONES } from '../rules/sounding.js';
import { Car, Drive } from './Car.js';
import { Desert, ROAD, Road } from './Desert.js';
import { TONE_SHAPES, lineThrough, toneDrawn } from './toneShapes.js';

const LIFT_MS = 320;
const LIFTS_X = [38, 322];
// At its picture's slant, the crayon would look like a hint for the second tone.
const UPRIGHT = { from: { turn: -45, y: -6 }, to: { turn: -45, y: 6 } };
const SIGN_TINTS = [colors.mustard, colors.grass, colors.water, colors.lavender];

function Placard({ glyph, pinyin, size, color }) {
  return (
    <Tile w={size} color={color}>
      <Letters text={pinyin} size={size * 0.22} font={fonts.pinyin} />
      <Letters text={glyph} size={size * 0.52} />
    </Tile>
  );
}

/** A lift on either side takes the car to the height at which the tone starts, and meets it where the tone ends. */
function Bridge({ canyon, tone, built }) {
  const { width, edges } = useBoard();
  const [top, ground] = [canyon.y - canyon.h / 2, canyon.y + canyon.h / 2];
  const road = TONE_SHAPES[tone].map(([across, down]) => [across * width, top + down * canyon.h]);
  const ends = [road[0][1], road.at(-1)[1]];
  const rest = top + canyon.h * 0.58;
  const route = [[LIFTS_X[0], ends[0]], ...road, [edges.right + 50, ends[1]]].map(([x, y]) => [x, y - ROAD / 2]);
  const driving = useAfter(built, LIFT_MS);
  useSound('horn', driving);

  return (
    <>
      <OverBoard>
        {LIFTS_X.map((x) => (
          <Rect
            key={x}
            x={x - 7}
            y={top + canyon.h * 0.24}
            width={14}
            height={ground - top - canyon.h * 0.22}
            rx={5}
            fill={colors.coral}
          />
        ))}
        {built ? (
          <Road d={lineThrough(road)} />
        ) : (
          <Rect
            x={84}
            y={top + 14}
            width={192}
            height={canyon.h - 28}
            rx={20}
            fill={colors.white}
            fillOpacity={0.55}
            stroke={colors.coral}
            strokeDasharray="8 9"
          />
        )}
      </OverBoard>
      {LIFTS_X.map((x, side) => (
        <At key={x} x={x} y={rest} w={76} h={ROAD}>
          <Glide to={{ y: built ? ends[side] - rest : 0 }} ms={LIFT_MS}>
            <Drawing w={76} h={ROAD}>
              <Road d={`M8 ${ROAD / 2}H68`} />
            </Drawing>
            {side === 0 && !driving && (
              <At x={38} y={0} w={120}>
                <Enter from={{ x: -120 }}>
                  <Car />
                </Enter>
              </At>
            )}
          </Glide>
        </At>
      ))}
      {driving && <Drive route={route} />}
    </>
  );
}

function Crossing({ round: { target }, moves, makeMove, solved, ground }) {
  const { t } = useTranslation('games');
  const { width, height, slack } = useBoard();
  const size = 116 + slack * 0.25;
  const canyon = { x: width / 2, y: (size + 14 + ground) / 2, w: width, h: ground - size - 14 };
  const signs = arrange(TONES.length, { y: (ground + height) / 2 + 2, stepX: 87 });
  const finger = useSharedValue(signs[0]);
  const [drawing, setDrawing] = useState(false);
  const answer = toneOf(target.pinyin);

  function onTrace(points) {
    const move = moves.find(({ tone }) => tone === toneDrawn(points));
    return move ? makeMove(move) : feedback('whoosh');
  }

  return (
    <>
      <At x={width / 2} y={size / 2 + 12} w={size}>
        <Enter from={{ y: -60, opacity: 0 }}>
          <Placard
            glyph={target.glyph}
            pinyin={solved ? target.pinyin : stripTone(target.pinyin)}
            size={size}
            color={solved ? SIGN_TINTS[answer - 1] : colors.white}
          />
        </Enter>
      </At>
      <Bridge canyon={canyon} tone={answer} built={solved} />
      <Spot
        id="canyon"
        label={t('toneCar.canyon', { glyph: target.glyph })}
        {...canyon}
        position={finger}
        onHold={setDrawing}
        onTrace={onTrace}
      />
      {!drawing && !solved && <Prop name="crayon" x={canyon.x} y={canyon.y} size={60} {...UPRIGHT} ms={700} />}
      {drawing && <Trail position={finger} color={desertTints.road} thickness={ROAD - 2} />}
      {TONES.map((tone, index) => (
        <Spot key={tone} id={`sign-${tone}`} label={t('tone', { tone })} {...signs[index]} w={78} radius={39}>
          <Glide to={solved && tone !== answer ? { scale: 0.8, opacity: 0.4 } : {}} ms={LIFT_MS}>
            <Tile w={72} radius={36} color={SIGN_TINTS[index]}>
              <ToneMark tone={tone} size={56} />
            </Tile>
          </Glide>
        </Spot>
      ))}
    </>
  );
}

/** The finale: the car takes the cup, under every character in the colour of its tone. */
function Podium({ rounds, ground }) {
  return (
    <>
      <Lineup items={rounds} w={90} top={56} bottom={ground - 30}>
        {({ target }) => <Placard {...target} size={78} color={SIGN_TINTS[toneOf(target.pinyin) - 1]} />}
      </Lineup>
      <At x={140} y={ground + 64} w={120}>
        <Enter from={{ x: -260 }} ms={700}>
          <Loop from={{ scale: 1.5 }} to={{ scale: 1.5, turn: -16, y: -12 }} ms={300}>
            <Car />
          </Loop>
        </Enter>
      </At>
      <At x={250} y={ground + 48} w={76}>
        <Enter delay={400}>
          <Sprite name="trophy" size={76} />
        </Enter>
      </At>
    </>
  );
}

export function ToneCarView(game) {
  const { height, slack } = useBoard();
  const ground = height - 96 - slack * 0.25;
  return (
    <>
      <Desert ground={ground} />
      {game.finale ? (
        <Podium rounds={game.rounds} ground={ground} />
      ) : (
        <Crossing key={game.roundIndex} {...game} ground={ground} />
      )}
    </>
  );
}
