import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { laboratoryTints } from '../../theme/games.js';
import {
  At,
  Box,
  CueTile,
  Drawing,
  Enter,
  Lineup,
  Loop,
  OverBoard,
  Spot,
  Thread,
  Tile,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { Arm, HEAD, Head, Laboratory, paintOf } from './Robot.js';
import { WIRES } from './rounds.js';

const PLUGS_X = 84;
const SOCKETS_X = 276;
const SLACK = 26;
const WAKE_MS = 300;

/** A tile that stays where it is while a wire is pulled out of it. */
function Terminal({ x, y, color, children, ...spot }) {
  const end = useSharedValue({ x, y });
  return (
    <>
      <Thread from={{ x, y }} position={end} thickness={7} color={color} />
      <Spot stays x={x} y={y} z={3} position={end} {...spot}>
        <Enter>{children}</Enter>
      </Spot>
    </>
  );
}

function Waving({ x, y, reach, size, fast }) {
  return [-1, 1].map((side) => (
    <At key={side} x={x + side * reach} y={y} w={size}>
      <Loop to={{ turn: side * (fast ? -38 : -5) }} ms={fast ? 240 : 1800}>
        <Arm side={side} size={size} />
      </Loop>
    </At>
  ));
}

function Circuit({ round: { questions }, roundIndex, made, solved }) {
  const { t } = useTranslation('games');
  const { width, height, slack, unit } = useBoard();
  const [{ options }] = questions;
  const zoom = 0.92 + slack / 280;
  const neck = HEAD.h * zoom;
  const body = { x: width / 2, y: (neck + height) / 2 - 3, w: 304, h: height - neck - 2 };
  const room = body.h - 22;
  const size = Math.min(92, room / options.length);
  const rowY = (index, count) => body.y + ((index + 0.5) / count - 0.5) * room;
  const plugs = questions.map((_, index) => ({ x: PLUGS_X + 48, y: rowY(index, WIRES) }));
  const sockets = options.map((_, index) => ({ x: SOCKETS_X - size / 2 - 4, y: rowY(index, options.length) }));
  useSound('zap', useAfter(solved, WAKE_MS));

  return (
    <>
      <Waving x={body.x} y={neck + 12} reach={132} size={100} fast={solved} />
      <At x={body.x} y={neck / 2} w={HEAD.w * zoom} h={neck}>
        <Enter from={{ y: neck }}>
          <Loop from={{ turn: solved ? -7 : 0 }} to={solved ? { turn: 7, y: -6 } : { y: 3 }} ms={solved ? 240 : 1500}>
            <Head number={roundIndex} power={made.length} zoom={zoom} />
          </Loop>
        </Enter>
      </At>
      <At {...body}>
        <Tile w={body.w} h={body.h} radius={28} color={paintOf(roundIndex)}>
          <Box
            w={body.w - 18}
            h={body.h - 18}
            style={{ backgroundColor: laboratoryTints.panel, borderRadius: 20 * unit }}
          />
        </Tile>
      </At>
      <OverBoard>
        {made.map(({ plug, socket }) => {
          const [from, to] = [plugs[plug], sockets[socket]];
          const wire = `M${from.x} ${from.y}C${from.x + SLACK} ${from.y} ${to.x - SLACK} ${to.y} ${to.x} ${to.y}`;
          return (
            <G key={plug} fill="none">
              <Path d={wire} strokeWidth={11} />
              <Path d={wire} stroke={laboratoryTints.wires[plug]} strokeWidth={6} />
            </G>
          );
        })}
        {plugs.map(({ x, y }, plug) => (
          <Circle key={y} cx={x} cy={y} r={9} fill={laboratoryTints.wires[plug]} />
        ))}
        {sockets.map(({ x, y }, index) => (
          <Circle
            key={y}
            cx={x}
            cy={y}
            r={8}
            fill={laboratoryTints.wires[made.find(({ socket }) => socket === index)?.plug] ?? colors.white}
          />
        ))}
      </OverBoard>
      {questions.map(({ target }, index) => (
        <Terminal
          key={index}
          id={`plug-${index}`}
          label={t('listen', { number: index + 1 })}
          say={target.sound}
          x={PLUGS_X}
          y={plugs[index].y}
          w={112}
          h={92}
          color={laboratoryTints.wires[index]}
        >
          <CueTile picture={target.picture} pinyin={target.pinyin} size={80} index={index} />
        </Terminal>
      ))}
      {options.map(({ glyph }, index) => (
        <Terminal
          key={glyph}
          id={`socket-${index}`}
          label={glyph}
          x={SOCKETS_X}
          y={sockets[index].y}
          w={size + 14}
          h={size}
          color={colors.muted}
        >
          <Tile
            text={glyph}
            w={size - 7}
            color={made.some(({ socket }) => socket === index) ? colors.mustard : colors.white}
          />
        </Terminal>
      ))}
    </>
  );
}

/** The finale: the mended robots dance, each with its three characters. */
function Dancers({ rounds }) {
  const { height } = useBoard();
  return (
    <Lineup items={rounds} w={170} h={190} top={0} bottom={height - 20}>
      {({ questions }, number) => (
        <Box w={170}>
          <Waving x={85} y={92} reach={52} size={70} fast />
          <Head number={number} power={WIRES} zoom={0.85} />
          <Tile w={126} h={62} color={paintOf(number)}>
            {questions.map(({ target }, index) => (
              <At key={index} x={21 + index * 38} y={27} w={36} h={44}>
                <Tile text={target.glyph} w={36} h={44} radius={8} />
              </At>
            ))}
          </Tile>
          <Drawing w={100} h={28}>
            {[26, 74].map((x) => (
              <Circle key={x} cx={x} cy={14} r={12} fill={paintOf(number)} />
            ))}
          </Drawing>
        </Box>
      )}
    </Lineup>
  );
}

export function WiresView(game) {
  return (
    <>
      <Laboratory />
      {game.finale ? <Dancers rounds={game.rounds} /> : <Circuit key={game.roundIndex} {...game} />}
    </>
  );
}
