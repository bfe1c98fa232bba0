import { isRunningInExpoGo } from 'expo';
import { defineTask } from 'expo-task-manager';

const TASK = 'controlsChanged';

let listener = null;

// iOS hands a silent push only to a task, even in the foreground, and a task must exist as soon as the bundle loads.
defineTask(TASK, async () => void (await listener?.()));

export function onPush(callback) {
  listener = callback;
  return () => (listener = null);
}

/** This device's own FCM or APNs `{ platform, token }`. A silent push needs no permission, so none is asked. */
export async function pushAddress() {
  // Expo Go cannot receive pushes, and merely loading the package there shows a warning.
  if (isRunningInExpoGo()) return null;
  const { getDevicePushTokenAsync, registerTaskAsync } = require('expo-notifications');
  await registerTaskAsync(TASK);
  const { type: platform, data: token } = await getDevicePushTokenAsync();
  return { platform, token };
}
