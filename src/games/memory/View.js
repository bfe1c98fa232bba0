import { useTranslation } from 'react-i18next';
import { theatreTints } from '../../theme/games.js';
import {
  At,
  CueTile,
  Enter,
  Flip,
  Glide,
  Lineup,
  Spot,
  Sprite,
  Tile,
  arrange,
  spread,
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

function layCards(count, table) {
  const { zoom, places } = spread(count, { w: LARGEST_STEP, h: LARGEST_STEP }, table, 1);
  return { size: LARGEST_STEP * zoom - GUTTER, places };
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
  const { t } = useTranslation('games');
  const { size, places } = layCards(cards.length, table);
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
  const { size, places } = layCards(options.length, table);
  const conjured = useAfter(solved, TRICK_MS);
  const shown = arrange(target.picture ? 2 : 1, { y: (table.top + table.bottom) / 2, stepX: 150 });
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
  return (
    <Lineup items={glyphs} w={100} h={142} {...table} source={hat}>
      {(glyph) => (
        <>
          <Sprite name="dove" size={58} />
          <Tile text={glyph} w={72} />
        </>
      )}
    </Lineup>
  );
}

export function MemoryView({ rounds, round, roundIndex, made, solved, finale }) {
  const { t } = useTranslation('games');
  const { width, height } = useBoard();
  const hat = { x: width / 2, y: height - HAT.h / 2 - 2 };
  const stage = { hat, table: { top: 6, bottom: height - (round.cards ? 94 : 130) } };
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
