import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { GRID } from '../../learning/polyline.js';
import { colors } from '../../theme';
import { playroomTints } from '../../theme/games.js';
import { CueTile, Drawing, Enter, Lineup, Prop, Spot, Tile, arrange, useAfter, useBoard, useSound } from '../kit';
import { KNOB } from './cut.js';
import { Artwork, Piece } from './Piece.js';
import { Playroom } from './Playroom.js';

const FRAME = 12;
const STICKER = 76;
const LAST_SNAP_MS = 250;
const tintOf = (index) => playroomTints.puzzles[index % playroomTints.puzzles.length];

function Framed({ side, children }) {
  return (
    <Tile w={side + 2 * FRAME} color={playroomTints.easel} radius={12}>
      <Drawing w={side} viewBox={`0 0 ${GRID} ${GRID}`}>
        {children}
        <Path d={`M0 0H${GRID}V${GRID}H0Z`} fill="none" strokeWidth={20} />
      </Drawing>
    </Tile>
  );
}

function EmptyPuzzle({ strokes, pieces, tint }) {
  return (
    <>
      <Path d={`M0 0H${GRID}V${GRID}H0Z`} fill={colors.cream} />
      <G opacity={0.2}>
        <Artwork strokes={strokes} tint={tint} />
        <Path d={pieces.map(({ outline }) => outline).join('')} fill="none" strokeWidth={10} />
      </G>
    </>
  );
}

function Pieces({ round: { pieces, strokes }, made, tint, easel, tray }) {
  const { t } = useTranslation('games');
  const zoom = easel.side / GRID;
  const columns = Math.ceil(pieces.length / 2);
  const step = { stepX: Math.min(350 / columns, 124), stepY: tray.height / 2 };
  const cell = Math.min(step.stepX, step.stepY);
  const places = arrange(pieces.length, { y: tray.y, columns, ...step });

  return pieces.map((piece, index) => {
    const gap = { x: easel.x + (piece.x - GRID / 2) * zoom, y: easel.y + (piece.y - GRID / 2) * zoom };
    const fitted = made.some(({ from }) => from === `piece-${piece.id}`);
    return (
      <Fragment key={piece.id}>
        <Spot
          id={`gap-${piece.id}`}
          label={t('jigsaw.gap', { number: piece.id + 1 })}
          {...gap}
          w={piece.width * zoom}
          h={piece.height * zoom}
        />
        <Spot
          id={`piece-${piece.id}`}
          label={t('jigsaw.piece', { number: piece.id + 1 })}
          {...(fitted ? gap : places[index])}
          w={cell}
          z={2}
          scale={fitted ? 1 : Math.min(1, cell / ((piece.height + 2 * KNOB) * zoom))}
          heldScale={1}
        >
          <Enter from={{ scale: 0, turn: -90 }} delay={index * 40}>
            <Piece piece={piece} strokes={strokes} tint={tint} side={easel.side} />
          </Enter>
        </Spot>
      </Fragment>
    );
  });
}

function Stickers({ question: { target, options }, solved, easel, tray }) {
  const { t } = useTranslation('games');
  const places = arrange(options.length, { y: tray.y, stepX: options.length > 3 ? 87 : 112 });
  const corner = { x: easel.x + easel.side / 2 - 6, y: easel.y + easel.side / 2 - 10 };
  const size = options.length > 3 ? STICKER : STICKER + 20;
  return options.map((option, index) => (
    <Spot
      key={index}
      id={`sticker-${index}`}
      label={t('listen', { number: index + 1 })}
      say={option.sound}
      {...(solved && option.glyph === target.glyph ? corner : places[index])}
      w={size}
      z={4}
    >
      <Enter delay={index * 60}>
        <CueTile picture={target.picture && option.picture} pinyin={option.pinyin} size={size} index={index} />
      </Enter>
    </Spot>
  ));
}

/** The finale: the finished pictures go up together. */
function Gallery({ rounds, tableTop }) {
  return (
    <Lineup items={rounds} w={148} top={0} bottom={tableTop + 20} source={{ x: 180, y: tableTop }}>
      {({ strokes }, index) => (
        <Framed side={112}>
          <Artwork strokes={strokes} tint={tintOf(index)} />
        </Framed>
      )}
    </Lineup>
  );
}

export function JigsawView({ rounds, round, roundIndex, made, solved, finale }) {
  const { width, height, slack } = useBoard();
  const side = 196 + slack * 0.36;
  const easel = { x: width / 2, y: side / 2 + FRAME + 16, side };
  const tableTop = side + 2 * FRAME + 26 + slack * 0.2;
  const tray = { y: (tableTop + height) / 2 + 4, height: height - tableTop - 16 };
  const tint = tintOf(roundIndex);
  const assembled = made.length >= round.pieces.length;
  const whole = useAfter(assembled, LAST_SNAP_MS);
  useSound('sparkle', whole);

  return (
    <>
      <Playroom tableTop={tableTop} easelTop={6} />
      <Prop
        name="teddy-bear"
        x={28}
        y={tableTop - 18}
        size={52}
        to={solved ? { y: -16, turn: 8 } : { turn: 5 }}
        ms={solved ? 260 : 1800}
      />
      <Prop name="potted-plant" x={334} y={tableTop - 18} size={48} />
      {finale ? (
        <Gallery rounds={rounds} tableTop={tableTop} />
      ) : (
        <Fragment key={roundIndex}>
          <Spot
            id="picture"
            label={round.question.target.glyph}
            x={easel.x}
            y={easel.y}
            w={side + 4 * FRAME}
            scale={solved ? 1.05 : 1}
          >
            <Framed side={side}>
              {whole ? <Artwork strokes={round.strokes} tint={tint} /> : <EmptyPuzzle {...round} tint={tint} />}
            </Framed>
          </Spot>
          {!whole && <Pieces round={round} made={made} tint={tint} easel={easel} tray={tray} />}
          {assembled && <Stickers question={round.question} solved={solved} easel={easel} tray={tray} />}
        </Fragment>
      )}
    </>
  );
}
