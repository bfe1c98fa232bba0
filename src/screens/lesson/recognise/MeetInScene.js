import { useState } from 'react';
import { PromptBar } from '../../../components/PromptBar';
import { Scene } from '../../../components/scene/Scene';
import { useAfterPause } from '../../../components/useAfterPause';
import { useLine } from '../../../components/useLine';
import { useLoaded } from '../../../components/useLoaded';
import { useStillness } from '../../../components/useStillness';
import { loadEvolution } from '../../../course';
import { feedback } from '../../../services/feedback';
import { voice } from '../../../services/voice';
import { TaskArea } from '../TaskArea';
import { MeetByEvolution } from './MeetByEvolution';

const REVEAL_MS = 1600;
const TURN_HINT_MS = 4500;

/** The child finds the character's object on the lesson's island, and then watches it become the character. */
export function MeetInScene({ pack: { cards, scene }, card, known, onDone }) {
  const [phase, setPhase] = useState('arriving');
  const still = useStillness();
  const earlier = cards.slice(0, cards.indexOf(card)).map(({ id }) => id);
  const firstVisit = earlier.every((id) => known.includes(id));
  const invitation = useLine(firstVisit ? 'scene:say.welcome' : 'scene:say.find');
  const cheer = useLine('scene:say.found');
  const found = phase === 'found';
  // Read ahead, so that the story follows the close-up without a wait.
  useLoaded(() => loadEvolution(card.id), card.id);
  useAfterPause(phase === 'arriving', TURN_HINT_MS, () => setPhase('looking'));
  useAfterPause(found, REVEAL_MS, () => setPhase('story'));

  // Tapping the other objects is exploring, not a miss: each says its name, and the hand shows the way on.
  function tap(glyph) {
    const isWanted = glyph === card.glyph;
    feedback(isWanted ? 'sparkle' : 'pop');
    setPhase(isWanted ? 'found' : 'exploring');
    if (!isWanted) voice.say(cards.find((other) => other.glyph === glyph));
  }

  function hint() {
    if (still || phase === 'exploring') return 'tap';
    return firstVisit && phase === 'arriving' ? 'turn' : null;
  }

  if (phase === 'story') return <MeetByEvolution card={card} onDone={onDone} />;
  return (
    <>
      <TaskArea testID={`scene-${card.glyph}`}>
        <Scene
          scene={scene}
          wanted={card.glyph}
          named={[...known, ...earlier]}
          hint={hint()}
          found={found}
          onTap={tap}
        />
      </TaskArea>
      <PromptBar
        text={found ? cheer : invitation}
        speech={found ? card : invitation}
        mood={found ? 'cheer' : 'point'}
      />
    </>
  );
}
