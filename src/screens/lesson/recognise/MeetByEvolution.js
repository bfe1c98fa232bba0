import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EvolutionPlayer } from '../../../components/evolution/EvolutionPlayer';
import { PromptBar } from '../../../components/PromptBar';
import { useLearner } from '../../../stores/learner';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { WordRow } from './WordRow';

/** A new story is watched before the child may go on, but a slow voice never keeps them longer than this. */
const LONGEST_WAIT_MS = 9000;

/** Teaches a character by how its form evolved, then by its meaning and words. */
export function MeetByEvolution({ card, seen, onDone }) {
  const { t } = useTranslation('lesson');
  const { band } = useLearner();
  const [told, setTold] = useState(false);
  return (
    <>
      <TaskArea testID={`meet-${card.glyph}`}>
        <EvolutionPlayer card={card} skippable={seen} onDone={() => setTold(true)} />
        <WordRow card={card} />
      </TaskArea>
      <PromptBar
        quiet={!told}
        text={t(told ? 'say.tapToHear' : 'say.watch')}
        speech={told ? [card, band !== 'older' && card.meaning, card.words] : card.origin}
        mood="point"
        action={<NextButton wait={seen || told ? undefined : LONGEST_WAIT_MS} onPress={onDone} />}
      />
    </>
  );
}
