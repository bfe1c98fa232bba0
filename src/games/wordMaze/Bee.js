import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Loop, Spot, Sprite } from '../kit';

// Shares of a cell's width. Only the heart of a cell counts in passing, so a wobbly finger takes no wrong turn.
const HEART = 0.28;
const WHOLE = 0.55;

function cellAt(point, centres, reach) {
  'worklet';
  return centres.findIndex(({ x, y }) => Math.hypot(x - point.x, y - point.y) < reach);
}

/** One drag may lead the bee through many cells. It ends at a wrong turn, so that it costs one miss at most. */
export function Bee({ cell, centres, size, moves, makeMove }) {
  const { t } = useTranslation('games');
  const position = useSharedValue(centres[cell]);
  const flight = useRef({ steering: false, stepped: false });
  // A finger can cross cells faster than a phone renders turns, so they queue and each is judged in its own.
  const [crossed, setCrossed] = useState([]);

  function enter(entered) {
    if (entered < 0 || !flight.current.steering) return;
    flight.current.stepped = true;
    setCrossed((cells) => [...cells, entered]);
  }

  const flyTo = useEffectEvent((next) => {
    const move = moves.find((each) => each.cell === next);
    const astray = move?.result === 'wrong';
    if (astray) flight.current.steering = false;
    if (move) makeMove(move);
    setCrossed((cells) => (astray ? [] : cells.slice(1)));
  });
  useEffect(() => {
    if (crossed.length > 0) flyTo(crossed[0]);
  }, [crossed]);

  useAnimatedReaction(
    () => cellAt(position.get(), centres, HEART * size),
    (entered, before) => entered !== before && scheduleOnRN(enter, entered),
  );

  return (
    <Spot
      id="bee"
      label={t('wordMaze.bee')}
      {...centres[cell]}
      w={size}
      radius={size}
      z={3}
      position={position}
      stays={false}
      onHold={(held) => (flight.current = { steering: held, stepped: false })}
      onTrace={(points) => !flight.current.stepped && enter(cellAt(points.at(-1), centres, WHOLE * size))}
    >
      <Loop from={{ y: 2, turn: -6 }} to={{ y: -4, turn: 6 }} ms={420}>
        <Sprite name="honeybee" size={size * 0.86} />
      </Loop>
    </Spot>
  );
}
