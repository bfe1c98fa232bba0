import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { addChild } from '../children.js';

export const createChild = {
  body: z.looseObject({ childId: idRule }),
  run: async ({ uid, body, now }) => ({ child: await addChild(uid, body, now) }),
};
