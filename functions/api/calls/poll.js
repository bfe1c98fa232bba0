import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { readChild } from '../children.js';
import { readAccount } from '../families.js';

export const poll = {
  body: z.object({ childId: idRule }),
  perMinute: 60,
  async run({ uid, body }) {
    const [account, child] = await Promise.all([readAccount(uid), readChild(uid, body.childId)]);
    return { ...account, child };
  },
};
