import { pushAddress } from '../services/push';
import { useFamily } from '../stores/family';
import { request } from './request';

let sharedFor = null;

/** Tells the server where to push, once for each launch and sign-in. A failure is tried again next time. */
export async function sharePushToken() {
  const { deviceId } = useFamily.getState();
  if (!deviceId || sharedFor === deviceId) return;
  sharedFor = deviceId;
  try {
    const address = await pushAddress();
    if (address) await request('savePushToken', address);
  } catch {
    sharedFor = null;
  }
}
