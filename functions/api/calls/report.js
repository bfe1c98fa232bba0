import * as z from 'zod/mini';
import { dayRule, idRule } from '../../core/events.js';
import { readReport } from '../records.js';

export const report = {
  body: z.object({ childId: idRule, today: dayRule }),
  perMinute: 60,
  run: async ({ uid, body }) => ({ report: await readReport(uid, body.childId, body.today) }),
};
