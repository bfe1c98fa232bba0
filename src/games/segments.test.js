import { isFairPair } from '../learning/distractors.js';
import { i18n } from '../locales/index.js';
import { createRandom, pick, sample } from '../utils/random.js';
import * as kinds from './kinds.js';
import { kindFor } from './rules/setUp.js';
import { course, dealRounds, loadPacks, playRounds } from './testing/players.js';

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
          return { name: `${segment.id} age ${age} seed ${seed}`, pack, age, kind, rounds };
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

function faultsOf({ kind, rounds, age }) {
  const faults = new Set();
  const { score, asked } = playRounds(kind, rounds, (moves, best, prompt) => {
    const answers = moves.filter(({ result }) => result === 'right' || result === 'wrong');
    const key = `${kind.texts}:say.${kind.id}.${prompt.line}`;
    if (new Set(moves.map(({ from, to }) => `${from}>${to}`)).size < moves.length) faults.add('two moves in a gesture');
    if (answers.some((move) => move.question === undefined || !move.about)) faults.add('an answer to no question');
    if (!i18n.exists(key)) faults.add(`no line ${key}`);
    return best;
  });
  if (age < kind.age) faults.add('too old a game');
  if (score !== 100) faults.add(`perfect play scores ${score}`);
  if (asked < 2) faults.add('fewer than two questions');
  if (!questionsIn(rounds).every(isFair)) faults.add('an unfair question');
  return [...faults];
}

test('the course has 720 segments, each with its own id', () => {
  expect(new Set(packs.flatMap(({ segments }) => segments.map(({ id }) => id))).size).toBe(720);
});

test("at every age a lesson's three segments practise all of its characters", () => {
  const gaps = [];
  for (let index = 0; index < games.length; index += 3) {
    const made = games.slice(index, index + 3).flatMap(({ kind, rounds }) => playRounds(kind, rounds).made);
    const { name, pack } = games[index];
    const missing = pack.lesson.characterIds.filter((id) => !made.some((move) => move.about?.includes(id)));
    if (missing.length > 0) gaps.push(`${name}: ${missing.join('')}`);
  }
  expect(gaps.slice(0, 10)).toEqual([]);
});

describe.each(Object.keys(kinds))('%s', (id) => {
  const ownGames = () => games.filter(({ kind }) => kind.id === id);

  test('is in the course under its name', () => {
    expect(ownGames().length).toBeGreaterThan(0);
    expect(i18n.exists(`${kinds[id].texts}:name.${id}`)).toBe(true);
  });

  test('is fair and can be solved in every segment', () => {
    const faults = ownGames().flatMap((game) => faultsOf(game).map((fault) => `${game.name}: ${fault}`));
    expect(faults.slice(0, 10)).toEqual([]);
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
