import { shuffle } from '../../utils/random.js';
import {
  chooseWords,
  isSolemn,
  isWord,
  keepDistinct,
  mayJoin,
  mingle,
  soundOf,
  spell,
  withWords,
} from '../rules/words.js';
import { wrapTokens } from '../rules/wrapTokens.js';

const LONGEST_STRIP = 6;
const FEWEST_STRANGERS = 2;

const fits = ({ word }, pack) => !isSolemn(word) && keepDistinct(pack.cards, spell(word)).length >= FEWEST_STRANGERS;
const WORDS = { fits, least: 4 };

// A strip is a list of cells, each `{ glyph, seam }`: the result of a cut just before it, if one can be made there.

/** One word to cut out of a run of strangers. A cut beside two that happen to make another word is no miss. */
function wordRound(entry, context) {
  const { word } = entry;
  const length = LONGEST_STRIP - Number(context.level.rank < 2);
  const { letters, strangers } = mingle(entry, context, Math.max(FEWEST_STRANGERS, length - word.text.length));
  const run = shuffle(strangers, context.random);
  const start = Math.floor(context.random() * (run.length + 1));
  const end = start + letters.length;
  run.splice(start, 0, ...letters);

  const joined = (cut) => cut > 0 && cut < run.length && mayJoin(run[cut - 1], run[cut]);
  function seamAt(cut) {
    if (cut === start || cut === end) return 'right';
    const inWord = cut > start && cut < end;
    return !inWord && (joined(cut - 1) || joined(cut + 1)) ? 'explore' : 'wrong';
  }
  const cells = run.map(({ glyph }, cut) => ({ glyph, seam: seamAt(cut), scrap: cut < start || cut >= end }));
  const needsTwoCuts = start > 0 && end < run.length;
  return { line: 'word', sound: soundOf(word), about: [...word.text], needsTwoCuts, strips: [cells] };
}

/** The sentence. Only a cut through an undoubted word is a miss: 小|鸭子 is allowed, though not asked for. */
function sentenceRounds({ sentence }) {
  const cellsOf = (token) =>
    [...token.text].map((glyph, cut) => {
      if (!isWord(token)) return { glyph, mark: true };
      if (cut === 0) return { glyph, seam: 'right' };
      return { glyph, seam: token.bonds.includes(cut) ? 'wrong' : 'explore' };
    });
  const rows = wrapTokens(sentence.tokens, LONGEST_STRIP + 0.5, (token) => (isWord(token) ? token.text.length : 0.5));
  const strips = rows.map((row) => row.tokens.flatMap(cellsOf));
  const needsCutting = rows.some((row) => row.tokens.filter(isWord).length > 1);
  return needsCutting && !isSolemn(sentence) ? [{ line: 'sentence', sound: soundOf(sentence), strips }] : [];
}

export const wordSlice = {
  id: 'wordSlice',
  group: 'words',
  age: 6,
  skill: 'use',
  picture: 'cucumber',
  capacity: 4,
  seconds: { round: 6, right: 3 },
  practises: (pack) => (sentenceRounds(pack).length > 0 ? withWords(WORDS)(pack) : []),
  view: () => require('./View.js').WordSliceView,

  makeRounds: (context) => [
    ...chooseWords(context, WORDS).map((entry) => wordRound(entry, context)),
    ...sentenceRounds(context.pack),
  ],

  moves(round, made) {
    const cutsMade = made.filter(({ result }) => result === 'right').length;
    return round.strips.flatMap((cells, strip) =>
      cells.flatMap(({ glyph, seam }, cut) => {
        const from = `text-seam-${strip}-${cut}`;
        if (cut === 0 || !seam || made.some((move) => move.from === from)) return [];
        return {
          result: seam,
          from,
          trace: { on: from, points: [0.1, 0.9].map((down) => [0.5, down]) },
          question: `cut-${cutsMade}`,
          about: round.about ?? [cells[cut - 1].glyph, glyph],
          partial: round.needsTwoCuts && cutsMade === 0,
          effect: seam === 'right' ? 'chop' : undefined,
          strip,
          cut,
        };
      }),
    );
  },

  prompt: (round, made) => ({ line: made.at(-1)?.result === 'explore' ? 'needless' : round.line, cue: round.sound }),
  recap: (round) => round.sound,
};
