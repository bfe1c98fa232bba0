import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { factoryTints } from '../../theme/games.js';
import { At, Backdrop, Drawing, Loop, groundPath, stepsAcross, useBoard } from '../kit';

const BRICK = { w: 72, h: 34 };
const ROLLER_STEP = 45;
const TEETH = 8;

const COG = Array.from({ length: TEETH * 4 }, (_, corner) => {
  const [radius, angle] = [corner % 4 < 2 ? 47 : 35, (corner * Math.PI) / (TEETH * 2)];
  return `${50 + radius * Math.cos(angle)} ${50 + radius * Math.sin(angle)}`;
}).join('L');

function Cog({ x, y, size, color, turn }) {
  return (
    <At x={x} y={y} w={size}>
      <Loop oneWay to={{ turn }} ms={size * 120}>
        <Drawing w={size} viewBox="0 0 100 100">
          <Path d={`M${COG}Z`} fill={color} strokeWidth={280 / size} />
          <Circle cx={50} cy={50} r={13} fill={colors.white} strokeWidth={280 / size} />
        </Drawing>
      </Loop>
    </At>
  );
}

/** A brick wall with pipes and cogs, and a conveyor whose top is at `belt`. */
export const Factory = memo(function Factory({ belt, pressY }) {
  const { edges } = useBoard();
  const span = edges.right - edges.left;
  const courses = Array.from({ length: Math.ceil((belt - edges.top) / BRICK.h) + 1 }, (_, row) => {
    const y = edges.top + row * BRICK.h;
    const joints = stepsAcross(edges, BRICK.w).map((x) => `M${x + ((row % 2) * BRICK.w) / 2} ${y}v${BRICK.h}`);
    return `M${edges.left} ${y}H${edges.right}${joints.join('')}`;
  });
  const pipe = `M${edges.left} ${pressY + 60}H180V${pressY - 50}H322q16 0 16 -16V${edges.top}`;
  return (
    <>
      <Backdrop color={factoryTints.wall}>
        <Path d={courses.join('')} stroke={factoryTints.mortar} strokeWidth={2} />
        <Path d={pipe} fill="none" strokeWidth={20} />
        <Path d={pipe} fill="none" stroke={factoryTints.steel} strokeWidth={14} />
        <Path d={groundPath(edges, belt + 14)} fill={colors.wood} />
        <Rect x={edges.left - 9} y={belt} width={span + 18} height={28} fill={factoryTints.belt} />
        {stepsAcross(edges, ROLLER_STEP).map((x) => (
          <Circle key={x} cx={x} cy={belt + 14} r={7} fill={factoryTints.steel} strokeWidth={2.5} />
        ))}
      </Backdrop>
      <Cog x={38} y={pressY - 52} size={74} color={colors.coral} turn={360} />
      <Cog x={26} y={pressY + 2} size={46} color={colors.mustard} turn={-360} />
    </>
  );
});
