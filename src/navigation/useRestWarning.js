import { useEffect, useEffectEvent } from 'react';
import { Picture } from '../components/Picture';
import { showToast } from '../components/showToast';
import { line } from '../locales';
import { useSpeaking, voice } from '../services/voice';
import { useTimeLeft } from '../stores/limits';

const WARNING_MINUTES = 2;

/** Warns once as the day's time runs low, without cutting off a question that is being spoken. */
export function useRestWarning(childIsLearning) {
  const count = useTimeLeft();
  const runningOut = childIsLearning && count !== null && count <= WARNING_MINUTES;
  const wording = useEffectEvent(() => line('rest:say.warning', { count }));

  useEffect(() => {
    if (!runningOut) return;
    const warning = wording();
    showToast(warning, { duration: 6000, icon: <Picture name="hourglass-not-done" size={32} /> });
    if (!useSpeaking.getState()) return voice.announce(warning);

    let pause;
    const stopWaiting = useSpeaking.subscribe((speaking) => {
      clearTimeout(pause);
      if (speaking) return;
      pause = setTimeout(() => {
        stopWaiting();
        voice.say(warning);
      }, 300);
    });
    return () => {
      clearTimeout(pause);
      stopWaiting();
    };
  }, [runningOut]);
}
