import * as z from 'zod/mini';
import { consentRule, speechRule } from '../../core/forms.js';
import { readAccount, saveChoices } from '../families.js';

export const saveParent = {
  body: z.partial(z.object({ consent: consentRule, speech: speechRule })),
  async run({ uid, body, now }) {
    await saveChoices(uid, body, now);
    return readAccount(uid);
  },
};
