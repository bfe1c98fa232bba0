import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { At, Drawing, Enter, Glide, Spot, useAfter, useBoard } from '../kit';
import { KNIFE, Knife } from './Kitchen.js';
import { Piece } from './Piece.js';
import { layPieces, seamSwiped } from './pieces.js';

const CHOP_MS = 260;

/** Where a swipe may start. The knife appears under the finger and follows it. */
function Seam({ x, y, ...spot }) {
  const { unit } = useBoard();
  const [held, setHeld] = useState(false);
  const finger = useSharedValue({ x, y });
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: (finger.get().x - x) * unit }, { translateY: (finger.get().y - y) * unit }],
  }));
  return (
    <Spot {...spot} x={x} y={y} z={5} position={finger} onHold={setHeld}>
      <Animated.View style={following}>{held && <Knife />}</Animated.View>
    </Spot>
  );
}

function Chop({ x, y }) {
  const lifted = useAfter(true, CHOP_MS);
  return (
    <At x={x} y={y - 18} {...KNIFE} z={5}>
      <Glide to={lifted ? { y: -30, opacity: 0 } : {}} ms={200}>
        <Enter from={{ y: -50, turn: 14 }} ms={CHOP_MS}>
          <Knife />
        </Enter>
      </Glide>
    </At>
  );
}

/** Ties together two characters that the knife could not part. */
function Knot({ x, y, size }) {
  return (
    <At x={x} y={y + size * 0.45 + 24} w={size} z={4}>
      <Enter>
        <Drawing w={size} h={22}>
          <Path d={`M4 4Q${size / 2} 30 ${size - 4} 4`} fill="none" stroke={colors.highlight} strokeWidth={5} />
        </Drawing>
      </Enter>
    </At>
  );
}

/** One line of food, `reach` tall to the finger. Once it is `served`, its words jump into the `pot`. */
export function Strip({ cells, y, size, reach, food, made, missed, moves, makeMove, solved, served, pot }) {
  const { t } = useTranslation('games');
  const cuts = made.filter(({ result }) => result === 'right').map(({ cut }) => cut);
  const pieces = layPieces(cells, cuts, { x: useBoard().width / 2, size });
  const laid = pieces.flat();
  const seams = moves.map((move) => ({ move, left: laid[move.cut].left }));

  function swipe(points) {
    const seam = seamSwiped(points, seams, { y, size });
    if (seam) makeMove(seam.move);
  }

  return (
    <>
      {pieces.map((piece, index) => {
        const w = piece.reduce((sum, cell) => sum + cell.w, 0);
        const x = piece[0].left + w / 2;
        const done = !piece[0].scrap && !piece.slice(1).some(({ seam }) => seam === 'right');
        const leaving = done
          ? served && { x: pot.x - x, y: pot.y - y, turn: 120, scale: 0 }
          : solved && { y: 50, opacity: 0 };
        return (
          <At key={`${piece[0].cut}-${piece.length}`} x={x} y={y} w={w} h={size} z={4}>
            <Glide to={leaving || {}} ms={420} delay={served ? index * 60 : 0}>
              <Enter from={cuts.length > 0 ? { y: -10, turn: index % 2 ? 7 : -7 } : { x: 380 }}>
                <Piece
                  cells={piece}
                  ends={[index === 0, index === pieces.length - 1]}
                  w={w}
                  size={size}
                  food={food}
                  done={done}
                />
              </Enter>
            </Glide>
          </At>
        );
      })}
      {seams.map(({ move: { from, cut }, left }) => (
        <Seam
          key={from}
          id={from}
          label={t('wordSlice.seam', { before: cells[cut - 1].glyph, after: cells[cut].glyph })}
          x={left}
          y={y}
          w={size * 0.84}
          h={reach}
          onTrace={swipe}
        />
      ))}
      {missed.map(({ cut }, index) => (
        <Knot key={index} x={laid[cut].left} y={y} size={size} />
      ))}
      {cuts.length > 0 && <Chop key={cuts.length} x={laid[cuts.at(-1)].left - 4} y={y} />}
    </>
  );
}
