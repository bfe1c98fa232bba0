import { error as logError } from 'firebase-functions/logger';
import { documentsOf } from '../api/families.js';
import { createCouriers } from './couriers.js';

/** Pushes to each of a family's devices and drops the dead tokens. Nothing is retried: polling is the guarantee. */
export async function wakeDevices(uid, couriers = createCouriers()) {
  const { docs } = await documentsOf(uid, 'pushTokens');
  await Promise.all(
    docs.map(async (device) => {
      const { platform, token } = device.data();
      try {
        await couriers[platform].send(token);
      } catch (error) {
        if (couriers[platform].meansDead(error)) await device.ref.delete();
        else logError(`A push to ${platform} failed: ${error.message}`);
      }
    }),
  );
}
