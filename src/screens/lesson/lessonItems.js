import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Question } from '../../components/questions/Question';
import { WritingTask } from '../../components/writing/WritingTask';
import { outcomeOf } from '../../learning/lessonFlow';
import { quickCheck } from '../../learning/questions';
import { bestTry } from '../../learning/scores';
import { buildTest } from '../../learning/testItems';
import { tracingGuideFor, writesFromMemory, writingAttempt } from '../../learning/writing';
import { useLearner } from '../../stores/learner';
import { CharacterStrip } from './CharacterStrip';
import { optionCountFor, optionPool } from './optionPool';
import { ReadTask } from './read/ReadTask';
import { MeetByEvolution } from './recognise/MeetByEvolution';
import { MeetInScene } from './recognise/MeetInScene';
import { Refresher } from './recognise/Refresher';
import { SentencePage } from './recognise/SentencePage';
import { WordCards } from './recognise/WordCards';

// Each of these joins one kind of item to the lesson's `run`.

const Teach = ({ pack, run }) =>
  pack.scene ? (
    <MeetInScene pack={pack} card={run.item.card} known={run.place.known} onDone={run.moveOn} />
  ) : (
    <MeetByEvolution card={run.item.card} onDone={run.moveOn} />
  );
const Reteach = ({ run }) => <MeetByEvolution seen card={run.item.card} onDone={run.moveOn} />;
const Refresh = ({ run }) => <Refresher card={run.item.card} onDone={run.moveOn} />;
const Sentence = ({ pack, run }) => <SentencePage pack={pack} onDone={run.moveOn} />;

function Words({ pack, run }) {
  const { t } = useTranslation('lesson');
  const { words } = run.item;
  return (
    <WordCards
      words={words}
      highlight={pack.lesson.characterIds}
      text={t('say.tapToHear')}
      speech={[t('say.words'), words]}
      onDone={run.moveOn}
    />
  );
}

function LaterReading({ run }) {
  const { t } = useTranslation('lesson');
  const { word } = run.item;
  const reading = { text: word.glyph, pinyin: word.pinyin.split(' ')[word.text.indexOf(word.glyph)] };
  const text = t('say.laterReading');
  return (
    <WordCards words={[word]} highlight={word.glyph} text={text} speech={[text, reading, word]} onDone={run.moveOn} />
  );
}

function ScoredQuestion({ question, run }) {
  return (
    <Question
      question={question}
      earlierAnswers={run.place.draft}
      onFirstTry={(attempt, answers) => run.keep(answers, [attempt])}
      onDone={(answers) => {
        const { score, missed } = outcomeOf(question, answers);
        run.moveOn(run.place.step === 'test' ? { score, missed } : { score });
      }}
    />
  );
}

function Check({ pack, run }) {
  const { band } = useLearner();
  const { card } = run.item;
  const { seed } = run.place;
  const question = useMemo(
    () => quickCheck(card, optionPool(pack.cards, seed + card.id, optionCountFor(band))),
    [band, card, pack, seed],
  );
  return <ScoredQuestion question={question} run={run} />;
}

function Test({ pack, run }) {
  const { seed } = run.place;
  const questions = useMemo(() => buildTest(pack, optionPool(pack.cards, seed)), [pack, seed]);
  return <ScoredQuestion question={questions[run.item.number]} run={run} />;
}

function Read({ pack, run }) {
  const { card } = run.item;
  const outcome = (best) => (best ? { attempts: [best], score: best.score } : {});
  return (
    <ReadTask
      card={card}
      earlierBest={run.place.draft}
      footer={<CharacterStrip cards={pack.cards} current={card} />}
      onTry={run.keep}
      onDone={(best) => run.moveOn(outcome(best))}
      onSkip={(best) => run.moveOn({ ...outcome(best), skipStep: true })}
    />
  );
}

function Write({ pack, run }) {
  const { band } = useLearner();
  const { card } = run.item;
  const { draft: traced, known } = run.place;

  function save(result) {
    if (!traced && writesFromMemory(card, band)) return run.keep(result);
    const best = bestTry(traced, result);
    const { score, ink } = best;
    run.complete({ attempts: [writingAttempt(card, best)], score, sample: { glyph: card.glyph, score, ink } });
  }

  const guide = traced ? 'memory' : tracingGuideFor(band);
  return (
    <WritingTask
      key={guide}
      card={card}
      guide={guide}
      demonstrate={!traced && !known.includes(card.id)}
      footer={<CharacterStrip cards={pack.cards} current={card} conceal={Boolean(traced)} />}
      onWritten={save}
      onDone={run.showNext}
    />
  );
}

export const ITEM_VIEWS = {
  teach: Teach,
  refresh: Refresh,
  check: Check,
  words: Words,
  laterReading: LaterReading,
  sentence: Sentence,
  read: Read,
  write: Write,
  reteach: Reteach,
  test: Test,
};
