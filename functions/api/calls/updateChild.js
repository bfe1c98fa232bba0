import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { editChild } from '../children.js';

export const updateChild = {
  body: z.looseObject({ childId: idRule }),
  run: async ({ uid, body: { childId, ...fields }, now }) => ({ child: await editChild(uid, childId, fields, now) }),
};
