export { ExpoSpeechRecognitionModule as engine } from 'expo-speech-recognition';

export const runsOnDevice = async () => false;

export const isDenied = async () => (await navigator.permissions.query({ name: 'microphone' })).state === 'denied';

/** The browser asks by itself when listening starts, and a refusal arrives as the error `not-allowed`. */
export const askPermission = async () => true;
