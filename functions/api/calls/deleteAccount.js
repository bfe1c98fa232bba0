import * as z from 'zod/mini';
import { deleteFamily } from '../families.js';

export const deleteAccount = {
  body: z.object({ confirm: z.literal(true) }),
  run: ({ uid }) => deleteFamily(uid),
};
