import { useEffect, useState } from 'react';
import { useOnScreen } from '../../../components/useOnScreen';
import { MATCH, scoreReading } from '../../../learning/scoreReading';
import { speechService } from '../../../services/speech';
import { useFamily } from '../../../stores/family';

/** `status` is checking, ready, listening, scored, silent, denied or unavailable. The microphone closes on leaving. */
export function useListening({ glyph, pinyin }, onScore) {
  const choice = useFamily(({ parent }) => parent?.speech);
  const onScreen = useOnScreen();
  const [state, setState] = useState({ status: 'checking' });

  useEffect(() => {
    if (!onScreen) return;
    speechService.check(choice).then((status) => setState({ status }));
    return speechService.stop;
  }, [choice, onScreen]);

  async function listen() {
    if (state.status === 'listening') return;
    setState({ status: 'listening' });
    const scoreOf = (heard) => scoreReading({ heard, glyph, pinyin });
    const { status, heard } = await speechService.listen({ choice, isEnough: (soFar) => scoreOf(soFar) === MATCH });
    const score = scoreOf(heard);
    if (score === null) return setState({ status: { stopped: 'ready', heard: 'silent' }[status] ?? status });
    setState({ status: 'scored', score });
    onScore(score);
  }

  return { ...state, listen };
}
