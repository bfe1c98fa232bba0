import { shuffle } from '../../utils/random.js';
import { isWord, keepDistinct, letterOf, mayJoin, soundOf, spell } from '../rules/words.js';
import { findPath, makeComb } from './comb.js';

const FEWEST_WAYS = 3;
const MOST_TRIES = 200;
const IDLE_WALL_SHARE = 0.3;
const COMBS = [
  { mostSteps: 6, rows: [3, 4, 3, 4] },
  { mostSteps: 14, rows: [4, 5, 4, 5, 4] },
];

/** Each character to walk, with the `place` of its word and the one `before` it in that word. */
const spellOut = (tokens) =>
  tokens.flatMap((token, place) =>
    (isWord(token) ? spell(token) : []).map((letter, index, letters) => ({
      letter,
      place,
      before: letters[index - 1],
    })),
  );

/** Fills the cells off the path: beside a step its look-alike, if the child is ready, and elsewhere the `fillers`. */
function furnish(comb, path, letters, fillers, { level, random }) {
  const faces = comb.map((_, cell) => letters[path.indexOf(cell) - 1]);
  const isEmpty = (cell) => !faces[cell] && cell !== path[0];
  letters.forEach(({ alike = [] }, step) => {
    const cell = shuffle(comb[path[step]].around, random).find(isEmpty);
    if (level.rank > 0 && cell !== undefined) [faces[cell]] = keepDistinct(shuffle(alike, random), letters);
  });
  const unused = shuffle(fillers.slice(0, comb.length - letters.length), random);
  return faces.map((face, cell) => (cell === path[0] ? null : letterOf(face ?? unused.pop())));
}

/** A wall stands wherever the bee may not turn, and here and there off the path so that walls give nothing away. */
function raiseWalls(comb, path, steps, random) {
  const pairs = comb.flatMap(({ around }, cell) =>
    around.filter((other) => other > cell).map((other) => [cell, other]),
  );
  return pairs.filter((pair) => {
    const step = steps.findIndex((_, index) => pair.includes(path[index]));
    return step < 0 ? random() < IDLE_WALL_SHARE : !pair.some((cell) => steps[step].ways.includes(cell));
  });
}

/** A maze that spells `tokens`, if a comb holds them. A turn that sounds right or makes another word is walled off. */
export function makeMaze(tokens, context) {
  const { pack, revisit, known, spare, level, random } = context;
  const spelling = spellOut(tokens);
  const rows = COMBS.find(({ mostSteps }) => spelling.length <= mostSteps)?.rows;
  if (!rows || spelling.length === 0) return null;

  const cards = [...pack.cards, ...revisit];
  const withCard = (letter) => ({ ...cards.find(({ glyph }) => glyph === letter.glyph), ...letter });
  const letters = spelling.map(({ letter }) => withCard(letter));
  const comb = makeComb(rows);
  const fillers = keepDistinct([...known, ...shuffle(spare, random)].slice(0, 2 * comb.length), letters);

  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const path = findPath(comb, letters.length, FEWEST_WAYS, random);
    const faces = furnish(comb, path, letters, fillers, context);
    const steps = spelling.map(({ place, before }, index) => {
      const target = faces[path[index + 1]];
      const onward = comb[path[index]].around.filter((cell) => !path.slice(0, index).includes(cell));
      const senseless = onward
        .map((cell) => faces[cell])
        .filter((face) => !before || !mayJoin(withCard(before), withCard(face)));
      const options = [target, ...keepDistinct(shuffle(senseless, random), [target])].slice(0, level.options);
      return { by: 'sound', target, options, place, ways: onward.filter((cell) => options.includes(faces[cell])) };
    });
    if (steps.every(({ ways }) => ways.length >= FEWEST_WAYS)) {
      const walls = raiseWalls(comb, path, steps, random);
      return { tokens: tokens.map(soundOf), unshown: cards.map(({ glyph }) => glyph), rows, path, faces, steps, walls };
    }
  }
  return null;
}
