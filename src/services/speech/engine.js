import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

const MANDARIN = /^(zh|cmn)([-_]Hans)?[-_]CN/i;
const ANDROID_13 = 33;

/** expo-speech-recognition's native module. Expo Go lacks it, and importing the package there would throw. */
export const engine = requireOptionalNativeModule('ExpoSpeechRecognition');

/** Both systems quietly use their servers when they cannot honour a request to stay on the device. */
export async function runsOnDevice() {
  if (!engine.supportsOnDeviceRecognition()) return false;
  // iOS answers for the phone's own language only, and reports it as Mandarin only because app.json lists zh-Hans.
  if (Platform.OS === 'ios') return MANDARIN.test(Intl.DateTimeFormat().resolvedOptions().locale);
  if (Platform.Version < ANDROID_13) return false;
  const { installedLocales } = await engine.getSupportedLocales({});
  return installedLocales.some((locale) => MANDARIN.test(locale));
}

export async function isDenied() {
  const { granted, canAskAgain } = await engine.getMicrophonePermissionsAsync();
  return !granted && !canAskAgain;
}

export async function askPermission({ onDevice }) {
  const { granted } = await (onDevice ? engine.requestMicrophonePermissionsAsync() : engine.requestPermissionsAsync());
  return granted;
}
