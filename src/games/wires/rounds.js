import { sample, shuffle } from '../../utils/random.js';
import { answerMoves, everyCharacter, faceOf, toldApart } from '../rules/questions.js';

export const WIRES = 3;
const FEWEST_ROBOTS = 3;
const MOST_SOCKETS = 5;
const BY = ['sound', 'picture'];

const allPictures = (questions) => questions.every(({ target }) => target.picture);

/** There are more characters than wires, so the last wire is still a question. */
function makeRobot(cards, { known, spare, level, random }) {
  const lookAlikes = cards.flatMap((card) => card.alike ?? []);
  const candidates = [...cards, ...sample(lookAlikes, 1, random), ...shuffle(known, random), ...spare];
  const sockets = toldApart(BY, candidates, Math.min(level.options + 1, MOST_SOCKETS));
  const options = shuffle(sockets, random).map(faceOf);
  return { questions: shuffle(cards, random).map((card) => ({ by: BY, target: faceOf(card), options })) };
}

export const wires = {
  id: 'wires',
  group: 'characters',
  age: 3,
  skill: 'recognise',
  picture: 'robot',
  capacity: 7,
  practises: everyCharacter,
  view: () => require('./View.js').WiresView,

  makeRounds(context) {
    const { pack, spare, random } = context;
    // Characters with pictures go together, so that most robots are all pictures or all sounds.
    let waiting = shuffle([...context.cards, ...context.revisit], random).sort((a, b) => !a.picture - !b.picture);
    const robots = [];
    while (waiting.length > 0 || robots.length < FEWEST_ROBOTS) {
      const cards = toldApart(BY, [...waiting, ...shuffle(pack.cards, random), ...spare], WIRES);
      waiting = waiting.filter((card) => !cards.includes(card));
      robots.push(makeRobot(cards, context));
    }
    return robots;
  },

  moves({ questions }, made) {
    const fromPlugs = questions.flatMap((question, plug) =>
      made.some((move) => move.plug === plug)
        ? []
        : answerMoves(question, (option, socket) => ({ from: `plug-${plug}`, to: `socket-${socket}`, plug, socket })),
    );
    // A sound is tapped to be heard, which must never count as an answer; so only pictures are joined from either end.
    return allPictures(questions)
      ? [...fromPlugs, ...fromPlugs.map((move) => ({ ...move, from: move.to, to: move.from }))]
      : fromPlugs;
  },

  prompt: ({ questions }) => ({ line: allPictures(questions) ? 'pictures' : 'sounds' }),
};
