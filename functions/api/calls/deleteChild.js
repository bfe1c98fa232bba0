import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { removeChild } from '../children.js';

export const deleteChild = {
  body: z.object({ childId: idRule }),
  run: ({ uid, body }) => removeChild(uid, body.childId),
};
