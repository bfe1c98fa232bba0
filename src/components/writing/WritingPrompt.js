import { useTranslation } from 'react-i18next';
import { MISSES_BEFORE_HINT, resultOf } from '../../learning/writing';
import { useLearner } from '../../stores/learner';
import { PromptBar } from '../PromptBar';
import { useLine } from '../useLine';
import { LEAD_IN } from './useDemonstration';

/** These point to a dot or an outline, and writing from memory has neither. */
const NEED_A_MODEL = ['start', 'tap', 'astray', 'order'];

function momentOf({ card, page, guide, shown }) {
  if (page.ink.length === card.strokes.length) return resultOf(page).correct ? 'praise' : 'finished';
  if (shown !== null) return 'watch';
  if (page.misses === MISSES_BEFORE_HINT) return 'hint';
  if (page.reason === null) return page.tries === 0 ? guide : 'next';
  return guide === 'memory' && NEED_A_MODEL.includes(page.reason) ? 'think' : page.reason;
}

/** What 芽芽 says while a character is written. `shown` is the stroke that is being demonstrated. */
export function WritingPrompt({ card, page, guide, shown }) {
  const { t } = useTranslation('write');
  const terse = useLearner().band === 'older';
  const moment = momentOf({ card, page, guide, shown });
  const text = useLine(`write:say.${moment}`);

  if (moment === 'watch' && shown !== LEAD_IN) {
    const { name } = card.strokes[shown];
    return <PromptBar text={t('strokeNumber', { number: shown + 1, name })} speech={name} mood="point" />;
  }
  if (moment === 'next' && guide !== 'memory') {
    const { name } = card.strokes[page.ink.length];
    return <PromptBar text={t(guide === 'guided' ? 'fromDot' : 'nextNamed', { name })} speech={name} mood="point" />;
  }
  const spoken = terse ? card : [card, text];
  const speech = { watch: spoken, guided: text, outline: text, memory: [text, card, card.words[0]], praise: spoken };
  const mood = moment in speech || moment === 'next' ? 'point' : 'encourage';
  return (
    <PromptBar
      quiet={moment === 'next'}
      text={text}
      speech={speech[moment]}
      mood={moment === 'praise' ? 'cheer' : mood}
    />
  );
}
