import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRID } from '../../learning/polyline.js';
import { colors, fonts } from '../../theme';
import { factoryTints } from '../../theme/games.js';
import {
  At,
  CueTile,
  Enter,
  Flip,
  Glide,
  Letters,
  Loop,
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
import { Factory } from './Factory.js';
import { CASING, Press } from './Press.js';

const PATTERN_SHOWN_MS = 3500;
const SMALLEST_SLOT = 64;
const SMALL_PART = 560;

/** A part drawn to fill `size`, though a small one stays a little smaller. */
function Part({ strokes, size, color }) {
  const { w, h } = boxOf(strokes);
  return <Strokes centred strokes={strokes} side={(size * GRID) / Math.max(w, h, SMALL_PART)} color={color} />;
}

function Sum({ round: { parts, glyph }, size }) {
  return (
    <Tile w={parts.length * 68 + 84} h={size}>
      <View style={styles.sum}>
        {parts.map(({ strokes }, index) => (
          <Fragment key={index}>
            <Part strokes={strokes} size={42} color={factoryTints.parts[index]} />
            <Letters text={index < parts.length - 1 ? '+' : '='} size={28} font={fonts.pinyin} />
          </Fragment>
        ))}
        <Letters text={glyph} size={50} />
      </View>
    </Tile>
  );
}

/** The robot's order. For all but the youngest the pattern turns over, and comes back after a miss. */
function Order({ round, solved, remembered, size, y }) {
  const hidden = useAfter(remembered, PATTERN_SHOWN_MS);
  return (
    <>
      <At x={180 - size} y={y + 6} w={size}>
        <Glide to={{ x: solved ? size - 68 - round.parts.length * 34 : 0 }} ms={250}>
          <Loop from={{ turn: -6 }} to={{ turn: 6 }} ms={solved ? 200 : 1200}>
            <Sprite name="robot" size={size * 0.8} />
          </Loop>
        </Glide>
      </At>
      <At x={180} y={y} w={300} h={size}>
        <Enter key={solved}>
          {solved ? (
            <Sum round={round} size={size} />
          ) : (
            <Flip faceUp={!hidden} w={size} back={<CueTile {...round} size={size} index={2} />}>
              <Tile text={round.glyph} w={size} />
            </Flip>
          )}
        </Enter>
      </At>
    </>
  );
}

function Job({ round: { parts, slots, crates }, made, solved, press, belt }) {
  const { t } = useTranslation('games');
  const fitted = made.flatMap((move) => move.part ?? []);
  const size = crates.length > 4 ? 65 : 78;
  const places = arrange(crates.length, { y: belt - size / 2 - 3, stepX: crates.length > 4 ? 70 : 87 });
  const centreOf = ({ x, y }) => placeIn(press, [x, y]);
  const inUnits = (length) => Math.max(SMALLEST_SLOT, (length * press.side) / GRID);
  useSound('right', useAfter(solved, 400));

  return (
    <>
      <At {...press} w={press.side}>
        <Press
          side={press.side}
          parts={parts}
          fitted={fitted}
          slots={slots.filter((slot) => slot.parts.some((part) => !fitted.includes(part)))}
        />
      </At>
      <At x={press.x + press.side / 2 + 20} y={press.y - press.side / 2 - 4} w={64} z={3}>
        <Enter key={fitted.length} from={fitted.length > 0 ? { turn: 70, x: 20, y: -20 } : {}} ms={260}>
          <Sprite name="hammer" size={64} />
        </Enter>
      </At>
      {slots.map((slot, index) => (
        <Spot
          key={index}
          id={`slot-${index}`}
          label={t('workshop.slot', { number: index + 1 })}
          {...centreOf(slot)}
          w={inUnits(slot.w)}
          h={inUnits(slot.h)}
        />
      ))}
      {crates.map(({ name, sound, strokes }, index) => {
        const used = made.find((move) => move.crate === index);
        const leftOver = solved ? { x: -500, opacity: 0 } : {};
        return (
          <Spot
            key={index}
            id={`crate-${index}`}
            label={name}
            say={sound}
            {...(used ? centreOf(boxOf(parts[used.part].strokes)) : places[index])}
            w={size}
            z={2}
          >
            <Glide to={used ? { scale: 1.4, opacity: 0 } : leftOver} ms={used ? 240 : 900}>
              <Enter from={{ x: 440 }} ms={700}>
                <Tile w={size} color={colors.mustard} radius={12}>
                  <Part strokes={strokes} size={size * 0.74} />
                </Tile>
              </Enter>
            </Glide>
          </Spot>
        );
      })}
    </>
  );
}

/** The finale: everything that was made rolls in and is stacked on the belt, with the robot dancing on top. */
function Delivery({ rounds, belt }) {
  const places = arrange(rounds.length, { y: 0, stepX: 116, stepY: -114, columns: 3 });
  const stacked = places.map(({ x, y }) => ({ x, y: belt - 58 + y - places[0].y }));
  return (
    <>
      {rounds.map(({ parts }, index) => (
        <At key={index} {...stacked[index]} w={110}>
          <Enter from={{ x: 440 }} delay={index * 120} ms={600}>
            <Press side={76} parts={parts} fitted={[...parts.keys()]} />
          </Enter>
        </At>
      ))}
      <At x={180} y={stacked.at(-1).y - 98} w={96}>
        <Enter delay={600}>
          <Loop from={{ turn: -12 }} to={{ turn: 12, y: -22 }} ms={280}>
            <Sprite name="robot" size={96} />
          </Loop>
        </Enter>
      </At>
    </>
  );
}

export function WorkshopView({ rounds, round, roundIndex, made, missed, solved, finale, level }) {
  const { width, height, slack } = useBoard();
  const order = 72 + slack * 0.15;
  const side = 184 + slack * 0.36;
  const press = { x: width / 2, y: order + 14 + slack * 0.12 + CASING + side / 2, side };
  const belt = height - 30 - slack * 0.14;
  return (
    <>
      <Factory belt={belt} pressY={press.y} />
      {finale ? (
        <Delivery rounds={rounds} belt={belt} />
      ) : (
        <Fragment key={roundIndex}>
          <Order
            round={round}
            solved={solved}
            remembered={level.rank > 0 && missed.length === 0}
            size={order}
            y={order / 2 + 6}
          />
          <Job round={round} made={made} solved={solved} press={press} belt={belt} />
        </Fragment>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sum: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', alignSelf: 'stretch' },
});
