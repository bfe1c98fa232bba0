import { isFairPair } from '../learning/distractors.js';
import { course, loadPacks } from '../learning/testing/course.js';
import { i18n } from '../locales/index.js';
import { createRandom, pick, sample } from '../utils/random.js';
import * as kinds from './kinds.js';
import { kindFor } from './rules/setUp.js';
import { secondsOf } from './testing/duration.js';
import { dealRounds, playRounds } from './testing/players.js';

const AGES = [3, 5, 8];
const SEEDS = [1, 2, 3];
let packs;
let games;

/** Every segment as each age meets it. The first seed is a child who has learned nothing yet. */
beforeAll(async () => {
  packs = await loadPacks();
  games = packs.flatMap((pack, index) => {
    const earlier = packs.slice(Math.max(0, index - 6), index).flatMap(({ cards }) => cards);
    return SEEDS.flatMap((seed) => {
      const met = seed === 1 ? [] : sample(earlier, 30, createRandom(seed));
      const history = { learned: met.map(({ id }) => course.getCharacter(id)), revisit: met.slice(0, 2) };
      return AGES.flatMap((age) =>
        pack.segments.map((segment) => {
          const kind = kindFor(segment, { age, showPinyin: age >= 5 }, kinds);
          const rounds = dealRounds(kind, pack, { age, seed, segment, ...history });
          return {
            name: `${segment.id} age ${age} seed ${seed}`,
            pack,
            age,
            kind,
            rounds,
            revisit: history.revisit,
            ...playPerfectly(kind, rounds),
          };
        }),
      );
    });
  });
});

function questionsIn(value) {
  if (!value || typeof value !== 'object') return [];
  return value.by && value.target && value.options ? [value] : Object.values(value).flatMap(questionsIn);
}

function isFair({ by, target, options }) {
  const apart = options.every((one, index) => options.slice(index + 1).every((other) => isFairPair(one, other, by)));
  return apart && options.length >= 3 && options.some(({ glyph }) => glyph === target.glyph);
}

function playPerfectly(kind, rounds) {
  const faults = new Set();
  const { score, asked, made, tries } = playRounds(kind, rounds, (moves, best, prompt) => {
    const answers = moves.filter(({ result }) => result === 'right' || result === 'wrong');
    const key = `games:say.${kind.id}.${prompt.line}`;
    if (new Set(moves.map(({ from, to }) => `${from}>${to}`)).size < moves.length) faults.add('two moves in a gesture');
    if (answers.some((move) => move.question === undefined || !move.about)) faults.add('an answer to no question');
    if (!i18n.exists(key)) faults.add(`no line ${key}`);
    return best;
  });
  if (score !== 100) faults.add(`perfect play scores ${score}`);
  if (asked < 2) faults.add('fewer than two questions');
  if (!questionsIn(rounds).every(isFair)) faults.add('an unfair question');
  return { faults: [...faults], made, tried: tries.map(({ characterId }) => characterId) };
}

test('the course has 720 segments, each with its own id', () => {
  expect(new Set(packs.flatMap(({ segments }) => segments.map(({ id }) => id))).size).toBe(720);
});

function lessonsWhere(isAtFault) {
  const triedFrom = (index) => games.slice(index, index + 3).flatMap(({ tried }) => tried);
  return games.filter((game, index) => index % 3 === 0 && isAtFault(game, triedFrom(index))).map(({ name }) => name);
}

test("at every age a lesson's three segments ask all of its characters", () => {
  expect(lessonsWhere(({ pack }, tried) => pack.cards.some(({ id }) => !tried.includes(id)))).toEqual([]);
});

test('every lesson brings back a character that the child missed earlier', () => {
  const forgets = ({ revisit }, tried) => revisit.length > 0 && !revisit.some(({ id }) => tried.includes(id));
  expect(lessonsWhere(forgets)).toEqual([]);
});

describe.each(Object.keys(kinds))('%s', (id) => {
  const ownGames = () => games.filter(({ kind }) => kind.id === id);

  test('is in the course, with its name and its closing line', () => {
    expect(ownGames().length).toBeGreaterThan(0);
    expect(i18n.exists(`games:name.${id}`)).toBe(true);
    expect(i18n.exists(`games:say.${id}.finale`)).toBe(true);
  });

  test('is fair and can be solved in every segment', () => {
    const faults = ownGames().flatMap((game) => game.faults.map((fault) => `${game.name}: ${fault}`));
    expect(faults.slice(0, 10)).toEqual([]);
  });

  test('lasts an estimated 45 to 90 seconds', () => {
    const seconds = ownGames().map(({ kind, rounds, made }) => secondsOf(kind, rounds, made));
    expect(Math.min(...seconds)).toBeGreaterThanOrEqual(45);
    expect(Math.max(...seconds)).toBeLessThanOrEqual(90);
  });

  test('gives a random player under 50 at every age', () => {
    const random = createRandom(id);
    for (const age of AGES.filter((each) => each >= kinds[id].age)) {
      const scores = ownGames()
        .filter((game) => game.age === age)
        .map(({ kind, rounds }) => playRounds(kind, rounds, (moves) => pick(moves, random)).score);
      expect(scores.reduce((sum, score) => sum + score, 0) / scores.length).toBeLessThan(50);
    }
  });

  test('is the same game for one seed, and laid out anew for others', () => {
    const { kind, pack } = ownGames().at(-1);
    const layouts = [1, 1, 2, 3, 4].map((seed) => JSON.stringify(dealRounds(kind, pack, { age: 8, seed })));
    expect(layouts[1]).toBe(layouts[0]);
    expect(new Set(layouts).size).toBeGreaterThan(1);
  });
});
