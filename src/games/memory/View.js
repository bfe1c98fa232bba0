import { useTranslation } from 'react-i18next';
import { theatreTints } from '../../theme/puzzles.js';
import {
  At,
  CueTile,
  Enter,
  Flip,
  Glide,
  Loop,
  Spot,
  Sprite,
  Tile,
  arrange,
  useAfter,
  useBoard,
  useSound,
} from '../kit';
import { isPaired } from './rounds.js';
import { HAT, Hat, Theatre } from './Theatre.js';

const MISMATCH_SHOWN_MS = 1500;
const TRICK_MS = 300;
const LARGEST_STEP = 136;
const GUTTER = 12;

/** The places and size of `count` cards, in whichever number of columns makes them largest. */
function spread(count, table) {
  const stepFor = (columns) => Math.min(LARGEST_STEP, 348 / columns, table.h / Math.ceil(count / columns));
  const [columns] = [3, 2, 4].sort((a, b) => stepFor(b) - stepFor(a));
  const step = stepFor(columns);
  return { size: step - GUTTER, places: arrange(count, { y: table.y, stepX: step, columns }) };
}

function OutOfHat({ hat, place, order, children }) {
  return (
    <Enter from={{ x: hat.x - place.x, y: hat.y - place.y, scale: 0, turn: 120 }} delay={order * 45} ms={480}>
      {children}
    </Enter>
  );
}

function Back({ isCue, size }) {
  return (
    <Tile w={size} color={isCue ? theatreTints.cueBack : theatreTints.characterBack}>
      <Sprite name={isCue ? 'top-hat' : 'star'} size={size * 0.5} />
    </Tile>
  );
}

function Pairs({ cards, made, table, hat }) {
  const { t } = useTranslation('gamesPuzzles');
  const { size, places } = spread(cards.length, table);
  const oneIsOpen = made.length % 2 === 1;
  const closedAgain = useAfter(!oneIsOpen, MISMATCH_SHOWN_MS);
  const turned = closedAgain ? [] : made.slice(oneIsOpen ? -1 : -2);

  return cards.map((card, index) => {
    const paired = isPaired(card, made);
    const faceUp = paired || turned.some((move) => move.card === index);
    const face = card.isCue ? card.pinyin : card.glyph;
    return (
      <Spot
        key={index}
        id={`card-${index}`}
        label={faceUp ? face : t('memory.card', { number: index + 1 })}
        {...places[index]}
        w={size}
        scale={paired ? 0.88 : 1}
      >
        <OutOfHat hat={hat} place={places[index]} order={index}>
          <Flip faceUp={faceUp} w={size} back={<Back isCue={card.isCue} size={size} />}>
            {card.isCue ? <CueTile {...card} size={size} index={card.pair} /> : <Tile text={card.glyph} w={size} />}
          </Flip>
          {paired && (
            <At x={size - 4} y={4} w={36}>
              <Enter from={{ scale: 0, turn: -180 }} delay={260}>
                <Sprite name="sparkles" size={36} />
              </Enter>
            </At>
          )}
        </OutOfHat>
      </Spot>
    );
  });
}

/** The card that is put into the hat comes out again as what it means. */
function Trick({ question: { target, options }, solved, table, hat }) {
  const { size, places } = spread(options.length, table);
  const conjured = useAfter(solved, TRICK_MS);
  const shown = arrange(target.picture ? 2 : 1, { y: table.y, stepX: 150 });
  useSound('sparkle', conjured);
  return (
    <>
      {options.map(({ glyph }, index) => (
        <Spot
          key={index}
          id={`card-${index}`}
          label={glyph}
          {...(solved && glyph === target.glyph ? hat : places[index])}
          w={size}
        >
          <Glide to={solved ? { scale: 0.2, turn: 90, opacity: 0 } : {}} ms={TRICK_MS}>
            <OutOfHat hat={hat} place={places[index]} order={index}>
              <Tile text={glyph} w={size} />
            </OutOfHat>
          </Glide>
        </Spot>
      ))}
      {conjured &&
        shown.map((place, index) => (
          <At key={index} {...place} w={136}>
            <OutOfHat hat={hat} place={place} order={index}>
              {index === 0 ? <Tile text={target.glyph} w={136} /> : <CueTile picture={target.picture} size={136} />}
            </OutOfHat>
          </At>
        ))}
    </>
  );
}

/** The finale: doves carry the characters up out of the hat. */
function Doves({ glyphs, table, hat }) {
  return arrange(glyphs.length, { y: table.y, stepX: 112, stepY: 142, columns: 3 }).map((place, index) => (
    <At key={index} {...place} w={100} h={136}>
      <OutOfHat hat={hat} place={place} order={index * 3}>
        <Loop from={{ y: 6, turn: -4 }} to={{ y: -10, turn: 4 }} ms={360 + index * 40}>
          <Sprite name="dove" size={58} />
          <Tile text={glyphs[index]} w={72} />
        </Loop>
      </OutOfHat>
    </At>
  ));
}

export function MemoryView({ rounds, round, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('gamesPuzzles');
  const { width, height } = useBoard();
  const hat = { x: width / 2, y: height - HAT.h / 2 - 2 };
  const tableHeight = height - (round.cards ? 100 : 136);
  const stage = { hat, table: { y: tableHeight / 2 + 6, h: tableHeight } };
  return (
    <>
      <Theatre floor={height - 58} />
      {finale && <Doves glyphs={rounds.flatMap(({ question }) => question?.target.glyph ?? [])} {...stage} />}
      {round.cards && <Pairs key={roundIndex} cards={round.cards} made={made} {...stage} />}
      {round.question && !finale && <Trick key={roundIndex} question={round.question} solved={solved} {...stage} />}
      <Spot id="hat" label={t('memory.hat')} {...hat} {...HAT} z={round.cards ? 0 : 2} radius={40}>
        <Hat awake={Boolean(round.question) || made.at(-1)?.paired !== undefined} cheering={solved} />
      </Spot>
    </>
  );
}
