import { memo } from 'react';
import { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { hiveTints } from '../../theme/games.js';
import { Backdrop, OverBoard, Prop, groundPath, useBoard } from '../kit';

const CORNERS = [0, 1, 2, 3, 4, 5].map((corner) => (corner * Math.PI) / 3);
const FLOWERS = [
  { name: 'sunflower', x: 20, size: 46 },
  { name: 'tulip', x: 342, size: 40 },
];

/** The outline of a cell `size` wide. */
export function hexagon({ x, y }, size) {
  const radius = size / Math.sqrt(3);
  return `M${CORNERS.map((angle) => `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`).join('L')}Z`;
}

function sideBetween(a, b) {
  const [dx, dy] = [b.y - a.y, a.x - b.x].map((length) => length / Math.sqrt(3));
  return `M${(a.x + b.x - dx) / 2} ${(a.y + b.y - dy) / 2}l${dx} ${dy}`;
}

/** The wax under the cells, and the walls over them. */
export const Comb = memo(function Comb({ centres, size, walls }) {
  const cells = centres.map((centre) => hexagon(centre, size)).join('');
  return (
    <>
      <OverBoard>
        <Path d={cells} strokeWidth={15} />
        <Path d={cells} stroke={hiveTints.seam} strokeWidth={9} />
        <Path d={cells} fill={hiveTints.wax} stroke={hiveTints.seam} />
      </OverBoard>
      <OverBoard z={2}>
        <Path
          d={walls.map(([a, b]) => sideBetween(centres[a], centres[b])).join('')}
          stroke={hiveTints.wall}
          strokeWidth={7}
        />
      </OverBoard>
    </>
  );
});

/** Honey that has run from each walked cell into the next. */
export function Honey({ points, size }) {
  const links = points.slice(1).map((to, index) => {
    const [dx, dy] = [to.x - points[index].x, to.y - points[index].y];
    return `M${to.x - dx * 0.62} ${to.y - dy * 0.62}l${dx * 0.24} ${dy * 0.24}`;
  });
  return (
    <OverBoard z={1}>
      <Path d={links.join('')} stroke={hiveTints.honey} strokeWidth={size * 0.42} strokeLinecap="butt" />
    </OverBoard>
  );
}

export const Glade = memo(function Glade() {
  const { edges, height } = useBoard();
  return (
    <>
      <Backdrop color={colors.mist}>
        <Path d={groundPath(edges, height - 110, { rise: 20, length: 190 })} fill={colors.meadow} />
        <Path d={groundPath(edges, height - 26, { rise: 6, length: 150 })} fill={colors.grass} />
        <Path
          d={`M104 ${edges.top - 9}V${height - 70}q0 50 -40 62H296q-40 -12 -40 -62V${edges.top - 9}Z`}
          fill={colors.wood}
        />
        <Path
          d={`M134 ${edges.top}V${height - 30}M182 ${edges.top - 50}V${height - 24}M228 ${edges.top - 20}V${height - 30}`}
          stroke={hiveTints.bark}
          strokeDasharray="64 38"
        />
      </Backdrop>
      {FLOWERS.map(({ name, x, size }) => (
        <Prop
          key={name}
          name={name}
          x={x}
          y={height - size / 2 + 2}
          size={size}
          from={{ turn: -5 }}
          to={{ turn: 5 }}
          ms={size * 40}
        />
      ))}
    </>
  );
});
