import { kitchenTints } from '../../theme/games.js';
import { Lineup, Sprite, Tile, useAfter, useBoard, useSound } from '../kit';
import { Kitchen, potAbove } from './Kitchen.js';
import { cellSizeFor } from './pieces.js';
import { Strip } from './Strip.js';

const SERVE_MS = 650;
const DISHES = ['steaming-bowl', 'dumpling', 'green-salad', 'curry-rice', 'shallow-pan-of-food'];

/** The finale: out of the pot comes a dish for each word. */
function Feast({ words, top, pot }) {
  const { height } = useBoard();
  return (
    <Lineup items={words} w={112} h={136} top={top + 10} bottom={height - 20} source={pot} delay={450} z={5}>
      {(word, index) => (
        <>
          <Sprite name={DISHES[index % DISHES.length]} size={78} />
          <Tile text={word} w={96} h={44} radius={12} />
        </>
      )}
    </Lineup>
  );
}

export function WordSliceView({ rounds, round, roundIndex, made, missed, moves, makeMove, solved, finale }) {
  const { width, height, slack } = useBoard();
  const top = 96 + slack * 0.35;
  const pot = potAbove(top);
  const middle = (top + height) / 2;
  const reach = Math.min(round.strips.length === 1 ? 240 : 150, (height - top - 30) / round.strips.length);
  const size = cellSizeFor(round.strips, width - 20);
  // The sentence stays on the board while it is read out.
  const served = useAfter(solved && round.line === 'word', SERVE_MS) || finale;
  useSound('splash', served);

  return (
    <>
      <Kitchen top={top} cheering={solved} />
      {round.strips.map((cells, strip) => (
        <Strip
          key={`${roundIndex}-${strip}`}
          cells={cells}
          y={middle + (strip - (round.strips.length - 1) / 2) * reach}
          food={kitchenTints.foods[(roundIndex + strip) % kitchenTints.foods.length]}
          made={made.filter((move) => move.strip === strip)}
          missed={missed.filter((move) => move.strip === strip)}
          moves={moves.filter((move) => move.strip === strip)}
          {...{ size, reach, makeMove, solved, served, pot }}
        />
      ))}
      {finale && (
        <Feast words={rounds.flatMap(({ line, sound }) => (line === 'word' ? sound.text : []))} top={top} pot={pot} />
      )}
    </>
  );
}
