import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useOnScreen } from '../../components/useOnScreen';
import { useSpeaking, voice } from '../../services/voice';
import { TouchContext } from './boardContext.js';
import { Halo } from './Halo.js';

const GAP_MS = 450;

/** After the prompt each choice lights up and speaks in turn, until the child touches one. */
export function Audition({ spotIds }) {
  const { boxes, selected } = useContext(TouchContext);
  const [turn, setTurn] = useState(-1);
  const speaking = useSpeaking();
  const onScreen = useOnScreen();
  const over = turn >= spotIds.length;
  if (selected && !over) setTurn(spotIds.length);

  const sayNext = useEffectEvent(() => {
    const next = boxes.get(spotIds[turn + 1]);
    if (next) voice.say(next.say);
    setTurn(turn + 1);
  });
  useEffect(() => {
    if (speaking || over || !onScreen) return undefined;
    const timer = setTimeout(() => sayNext(), GAP_MS);
    return () => clearTimeout(timer);
  }, [onScreen, over, speaking, turn]);

  const sounding = boxes.get(spotIds[turn]);
  return sounding ? <Halo x={sounding.x} y={sounding.y} w={sounding.w + 8} h={sounding.h + 8} strong /> : null;
}
