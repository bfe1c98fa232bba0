import { PromptBar } from '../../../components/PromptBar';
import { useLine } from '../../../components/useLine';
import { spokenForm } from '../../../learning/distractors';
import { voice } from '../../../services/voice';
import { useLearner } from '../../../stores/learner';
import { CharacterFace } from '../CharacterFace';
import { NextButton } from '../NextButton';
import { TaskArea } from '../TaskArea';
import { WordRow } from './WordRow';

/** A short look at a character that the child has already learned. */
export function Refresher({ card, onDone }) {
  const { band, showPinyin } = useLearner();
  const text = useLine('lesson:say.refresh');
  return (
    <>
      <TaskArea testID={`refresh-${card.glyph}`}>
        <CharacterFace
          card={card}
          showPinyin={showPinyin}
          caption={card.meaning}
          onPress={() => voice.say([spokenForm(card), card.meaning])}
        />
        <WordRow card={card} />
      </TaskArea>
      <PromptBar
        text={text}
        speech={[band !== 'older' && text, card, card.words]}
        action={<NextButton onPress={onDone} />}
      />
    </>
  );
}
