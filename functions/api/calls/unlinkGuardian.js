import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { readLinks, removeGuardian } from '../guardians.js';

export const unlinkGuardian = {
  body: z.object({ guardianId: idRule }),
  async run({ uid, body, now }) {
    await removeGuardian(uid, body.guardianId, now);
    return readLinks(uid, now);
  },
};
