import * as z from 'zod/mini';
import { issueLinkCode, readLinks } from '../guardians.js';

export const createLinkCode = {
  body: z.object({}),
  async run({ uid, now }) {
    await issueLinkCode(uid, now);
    return readLinks(uid, now);
  },
};
