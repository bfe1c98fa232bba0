import { AppState } from 'react-native';
import { enablePlayback, useSpeaking, voice } from '../voice';
import { createSpeechService } from './createSpeechService';
import { deviceRecogniser } from './deviceRecogniser';

// A build for the emulators plays the script that a test has left for it. A release holds none of that code.
const scripted = process.env.EXPO_PUBLIC_EMULATOR_HOST
  ? globalThis.speechScript && require('./scriptedRecogniser').createScriptedRecogniser(globalThis.speechScript)
  : null;

/** Listening stops in the background, and when the app speaks, or its own voice would be scored as the child's. */
function watchInterruptions(interrupt) {
  const appState = AppState.addEventListener('change', (state) => state !== 'active' && interrupt());
  const unsubscribe = useSpeaking.subscribe((speaking) => speaking && interrupt());
  return () => {
    appState.remove();
    unsubscribe();
  };
}

export const speechService = createSpeechService({
  recogniser: scripted ?? deviceRecogniser,
  takeAudio: voice.stop,
  returnAudio: enablePlayback,
  watchInterruptions,
  isInBackground: () => AppState.currentState === 'background',
});
