import { AppState } from 'react-native';
import { enablePlayback, voice } from '../voice';
import { createSpeechService } from './createSpeechService';
import { deviceRecogniser } from './deviceRecogniser';

// A build for the emulators plays the script that a test has left for it. A release holds none of that code.
const scripted = process.env.EXPO_PUBLIC_EMULATOR_HOST
  ? globalThis.speechScript && require('./scriptedRecogniser').createScriptedRecogniser(globalThis.speechScript)
  : null;

export const speechService = createSpeechService({
  recogniser: scripted ?? deviceRecogniser,
  takeAudio: voice.stop,
  returnAudio: enablePlayback,
  watchBackground: (onLeave) => AppState.addEventListener('change', (state) => state !== 'active' && onLeave()),
  isInBackground: () => AppState.currentState === 'background',
});
