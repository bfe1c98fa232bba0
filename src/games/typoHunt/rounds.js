import { pick, sample, shuffle } from '../../utils/random.js';
import { answerMoves } from '../rules/questions.js';
import {
  chooseWords,
  isSolemn,
  isWord,
  keepDistinct,
  letterOf,
  mayJoin,
  slipsOf,
  soundOf,
  spell,
  withWords,
  wordsOf,
} from '../rules/words.js';

const FEWEST_RIVALS = 2;
const MOST_OPTIONS = 4;

/** What could stand in the character's place and be plainly wrong: its slips first, then lesson characters. */
function misfitsOf({ card, word }, cards, order = (list) => list) {
  const letters = spell(word);
  const makesWord = (other) => letters.some((letter) => letter.glyph !== card.glyph && mayJoin(other, letter));
  const slips = keepDistinct(order(slipsOf({ card, word })), letters);
  const strangers = order(cards).filter((other) => !makesWord(other));
  return slips.length > 0 ? keepDistinct([...slips, ...strangers], letters) : [];
}

const fits = (entry, pack) => !isSolemn(entry.word) && misfitsOf(entry, pack.cards).length > FEWEST_RIVALS;
const WORDS = { fits, least: 4, asksOneCharacter: true };

/** Spoils the character at `index` of the token at `place`. */
function plant(tokens, { card, word, place, index }, { pack, level, random }) {
  const [slip, ...rivals] = misfitsOf({ card, word }, pack.cards, (list) => shuffle(list, random)).map(letterOf);
  const target = spell(word)[index];
  const options = [target, ...rivals].slice(0, Math.min(level.options, MOST_OPTIONS));
  return {
    tokens: tokens.map(soundOf),
    slip: { ...slip, place, index },
    mend: { by: 'sound', target, options: shuffle(options, random) },
  };
}

/** The spoiled word hangs among sound ones, none of which shows its character or one of its look-alikes. */
function wordsRound({ card, word }, context) {
  const { pack, level, random } = context;
  const telling = [...word.text, ...word.slips];
  const sound = wordsOf(pack).filter(
    ({ text }) => !isSolemn({ text }) && !telling.some((glyph) => text.includes(glyph)),
  );
  const tokens = shuffle([word, ...sample(sound, level.rank === 2 ? 2 : 1, random)], random);
  const spot = { card, word, place: tokens.indexOf(word), index: word.text.indexOf(card.glyph) };
  return plant(tokens, spot, context);
}

function sentenceRounds(context) {
  const { sentence, cards } = context.pack;
  const spots = sentence.tokens.flatMap((token, place) =>
    token.slips.flatMap((slips, index) => {
      const card = cards.find(({ glyph }) => glyph === token.text[index]);
      const spot = { card, word: { ...token, slips }, place, index };
      return slips && fits(spot, context.pack) ? spot : [];
    }),
  );
  if (spots.length === 0) return [];
  return [{ ...plant(sentence.tokens, pick(spots, context.random), context), sentence: soundOf(sentence) }];
}

export const appleId = (place, index) => `text-apple-${place}-${index}`;

/** Finding the slip is not yet knowing the character, which the mending shows. */
function catchMoves({ tokens, slip, mend }) {
  return tokens.flatMap((token, place) =>
    (isWord(token) ? spell(token) : []).map((letter, index) => ({
      ...(place === slip.place && index === slip.index
        ? { result: 'right', partial: true, effect: 'boing' }
        : { result: 'wrong', picked: slip.glyph, say: letter }),
      from: appleId(place, index),
      to: 'jar',
      question: 'catch',
      about: [mend.target.glyph],
    })),
  );
}

export const typoHunt = {
  id: 'typoHunt',
  group: 'words',
  age: 6,
  skill: 'use',
  picture: 'bug',
  capacity: 4,
  practises: withWords(WORDS),
  view: () => require('./View.js').TypoHuntView,

  makeRounds: (context) => [
    ...chooseWords(context, WORDS).map((entry) => wordsRound(entry, context)),
    ...sentenceRounds(context),
  ],

  moves(round, made) {
    if (made.length === 0) return catchMoves(round);
    const spotsOf = (option, index) => ({ from: `fresh-${index}`, to: 'stalk', say: option });
    return made.length === 1 ? answerMoves(round.mend, spotsOf) : [];
  },

  prompt({ tokens, slip, sentence }, made) {
    return made.length === 0 ? { line: 'catch', cue: sentence ?? tokens } : { line: 'mend', cue: tokens[slip.place] };
  },
  recap: ({ sentence, tokens, slip }) => sentence ?? tokens[slip.place],
};
