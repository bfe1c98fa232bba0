import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { allotmentTints } from '../../theme/games.js';
import { At, Drawing, Enter, Glide, Loop, Spot, Sprite, arrange, useBoard, useSound } from '../kit';
import { Allotment, Hole, PACKET, Packet, Radish } from './Allotment.js';
import { clashes, columnOf, groupLackingOnly, rowOf } from './grid.js';
import { gridOf, holesByEase } from './rounds.js';

const offset = (from, to) => ({ x: to.x - from.x, y: to.y - from.y });

/** A frame round the cells from `first` to `last`. */
function Marker({ first, last = first, size, color }) {
  const [w, h] = [last.x - first.x + size + 10, last.y - first.y + size + 10];
  const outline = { x: 5, y: 5, width: w - 10, height: h - 10, rx: 14 };
  return (
    <At x={(first.x + last.x) / 2} y={(first.y + last.y) / 2} w={w} h={h}>
      <Enter from={{ scale: 1.2, opacity: 0 }}>
        <Drawing w={w} h={h}>
          <Rect {...outline} fill="none" strokeWidth={9} />
          <Rect {...outline} fill={color} fillOpacity={0.45} stroke={color} strokeWidth={5} />
        </Drawing>
      </Enter>
    </At>
  );
}

function Field({ round, made, moves, makeMove, lastMiss, solved, size, cells, packets, basket }) {
  const { t } = useTranslation('games');
  const grid = gridOf(round, made);
  const focus = round.guided && !solved && groupLackingOnly(grid, holesByEase(grid)[0]);
  const twins = round.solution && lastMiss ? clashes(grid, lastMiss.cell, lastMiss.crop) : [];
  useSound(round.solution ? 'sparkle' : 'pop', solved);

  function pull(cell) {
    const move = moves.find(({ from }) => from === `cell-${cell}`);
    if (move) makeMove(move);
  }

  function plant(crop, cell) {
    const sown = round.grid[cell] === null;
    const pulled = solved && crop === round.wanted;
    const inBasket = { x: basket.x + (columnOf(cell) - 1.5) * 20, y: basket.y - 12 };
    const wave = (rowOf(cell) + columnOf(cell)) * 50;
    const resting = solved && round.solution ? { scale: 1.12, y: -4 } : {};
    return (
      <Glide to={pulled ? { ...offset(cells[cell], inBasket), scale: 0.55 } : resting} delay={wave}>
        <Enter from={sown ? { y: size / 3, scale: 0.2 } : { scale: 0 }} delay={sown ? 0 : wave}>
          <Radish glyph={round.crops[crop].glyph} size={size} fresh={sown} />
        </Enter>
      </Glide>
    );
  }

  // Only the cells in play are Spots: sixteen gestures are slow to renew at every touch.
  function plot(crop, cell) {
    const isHole = crop === null;
    const content = isHole ? <Hole size={size} /> : plant(crop, cell);
    const inPlay = round.solution ? isHole : !isHole;
    if (!inPlay)
      return (
        <At key={cell} {...cells[cell]} w={size}>
          {content}
        </At>
      );
    const label = isHole
      ? t('sudoku.hole', { row: rowOf(cell) + 1, column: columnOf(cell) + 1 })
      : round.crops[crop].glyph;
    return (
      <Spot
        key={cell}
        id={`cell-${cell}`}
        label={label}
        {...cells[cell]}
        w={size}
        z={solved && crop === round.wanted ? 5 : 1}
        stays={isHole}
        onTrace={isHole ? undefined : () => pull(cell)}
      >
        {content}
      </Spot>
    );
  }

  return (
    <>
      {focus && (
        <Marker
          key={focus.join()}
          first={cells[focus[0]]}
          last={cells[focus[3]]}
          size={size}
          color={allotmentTints.focus}
        />
      )}
      {twins.map((cell) => (
        <Marker key={cell} first={cells[cell]} size={size} color={colors.coral} />
      ))}
      {grid.map(plot)}
      {round.solution &&
        round.crops.map(({ glyph, sound }, crop) => (
          <Spot key={glyph} id={`packet-${crop}`} label={glyph} say={sound} {...packets[crop]} {...PACKET} z={2}>
            <Enter from={{ y: 80, opacity: 0 }} delay={crop * 60}>
              <Packet glyph={glyph} />
            </Enter>
          </Spot>
        ))}
    </>
  );
}

function Rabbit({ basket, cheering }) {
  return (
    <>
      <At x={basket.x - 84} y={basket.y + 6} w={80} z={4}>
        <Enter from={{ x: -240, turn: -40 }} ms={600}>
          <Loop from={{ turn: -5 }} to={{ turn: 5, y: cheering ? -18 : 0 }} ms={cheering ? 220 : 1200}>
            <Sprite name="rabbit-face" size={80} />
          </Loop>
        </Enter>
      </At>
      <At x={basket.x} y={basket.y + 6} w={88} z={4}>
        <Enter>
          <Sprite name="basket" size={88} />
        </Enter>
      </At>
    </>
  );
}

/** The finale: one giant radish comes up in each bed. */
function PrizeCrop({ crops, y, size }) {
  return arrange(crops.length, { y, stepX: size, columns: 2 }).map((place, index) => (
    <At key={index} {...place} w={size}>
      <Enter from={{ y: size / 3, scale: 0 }} delay={index * 160} ms={600}>
        <Loop from={{ turn: -6 }} to={{ turn: 6, y: -8 }} ms={380 + index * 50}>
          <Radish glyph={crops[index].glyph} size={size} fresh />
        </Loop>
      </Enter>
    </At>
  ));
}

export function SudokuView({ round, made, missed, moves, makeMove, solved, finale }) {
  const { height, slack } = useBoard();
  const size = 73 + slack * 0.06;
  const top = 28 + slack * 0.3;
  const middle = top + 2 * size;
  const shelf = (top + 4 * size + 8 + height) / 2;
  const basket = { x: 222, y: shelf - 6 };
  return (
    <>
      <Allotment top={top} side={4 * size} />
      {finale ? (
        <PrizeCrop crops={round.crops} y={middle} size={2 * size} />
      ) : (
        <Field
          key={round.field}
          round={round}
          made={made}
          moves={moves}
          makeMove={makeMove}
          lastMiss={missed.at(-1)}
          solved={solved}
          size={size}
          cells={arrange(16, { y: middle, stepX: size, columns: 4 })}
          packets={arrange(4, { y: shelf, stepX: 84 })}
          basket={basket}
        />
      )}
      {!round.solution && <Rabbit basket={basket} cheering={solved} />}
    </>
  );
}
