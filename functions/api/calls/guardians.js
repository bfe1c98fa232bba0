import * as z from 'zod/mini';
import { readLinks } from '../guardians.js';

export const guardians = {
  body: z.object({}),
  perMinute: 60,
  run: ({ uid, now }) => readLinks(uid, now),
};
