import { Fragment, memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { hiveTints } from '../../theme/games.js';
import { At, Drawing, Enter, Letters, Loop, Prop, Spot, Sprite, useBoard, useSound } from '../kit';
import { BANNER_HEIGHT, Banner } from './Banner.js';
import { Bee } from './Bee.js';
import { makeComb } from './comb.js';
import { Comb, Glade, Honey, hexagon } from './Hive.js';

const SWARM = [0, 1, 2, 3, 4];

const Filling = memo(function Filling({ size, ...paint }) {
  return (
    <Enter from={{ scale: 0.5, opacity: 0 }} ms={300}>
      <Drawing w={size} h={size * 1.2}>
        <Path d={hexagon({ x: size / 2, y: size * 0.6 }, size - 9)} strokeWidth={2.5} {...paint} />
      </Drawing>
    </Enter>
  );
});

const Faces = memo(function Faces({ faces, centres, size, only }) {
  return faces.map(
    (face, cell) =>
      face &&
      (!only || only.includes(cell)) && (
        <At key={cell} {...centres[cell]} w={size} z={2}>
          <Letters text={face.glyph} size={size * 0.56} />
        </At>
      ),
  );
});

/** The finale: the honey is in the pot, and the swarm dances round it. */
function Harvest({ x, y }) {
  return (
    <>
      <At x={x} y={y} w={150} z={4}>
        <Enter ms={600}>
          <Loop from={{ turn: -6 }} to={{ turn: 6 }} ms={320}>
            <Sprite name="honey-pot" size={150} />
          </Loop>
        </Enter>
      </At>
      {SWARM.map((bee) => (
        <At key={bee} x={x} y={y} w={0} z={4}>
          <Loop oneWay from={{ turn: bee * 72 }} to={{ turn: bee * 72 - 360 }} ms={2200}>
            <Prop name="honeybee" x={0} y={-120} size={54} />
          </Loop>
        </At>
      ))}
    </>
  );
}

export function WordMazeView({ round, roundIndex, made, moves, makeMove, solved, finale }) {
  const { width, slack } = useBoard();
  const { rows, path, faces, steps, walls } = round;
  const bannerY = BANNER_HEIGHT / 2 + 4 + slack * 0.15;
  const middle = 254 + slack * 0.45;
  const size = (width - 20) / Math.max(...rows);
  const centres = useMemo(
    () => makeComb(rows).map(({ x, y }) => ({ x: width / 2 + x * size, y: middle + y * size })),
    [middle, rows, size, width],
  );
  const walked = path.slice(0, made.length + 1);
  useSound('sparkle', solved);

  return (
    <>
      <Glade />
      <Fragment key={roundIndex}>
        <Banner round={round} walked={made.length} y={bannerY} />
        <Comb centres={centres} size={size} walls={walls} />
        {walked.map((cell) => (
          <At key={cell} {...centres[cell]} w={size}>
            <Filling size={size} fill={hiveTints.honey} stroke="none" />
          </At>
        ))}
        {steps[made.length]?.ways.map((cell) => (
          <Spot key={cell} id={`cell-${cell}`} label={faces[cell].glyph} {...centres[cell]} w={size} radius={size}>
            <Filling size={size} fill={colors.white} />
          </Spot>
        ))}
        <Honey points={walked.map((cell) => centres[cell])} size={size} />
        {!finale && <Faces faces={faces} centres={centres} size={size} only={solved && path} />}
        {!finale && <Bee cell={path[made.length]} centres={centres} size={size} moves={moves} makeMove={makeMove} />}
      </Fragment>
      {finale && <Harvest x={width / 2} y={middle} />}
    </>
  );
}
