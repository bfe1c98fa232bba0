import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { MAX_EVENTS_PER_UPLOAD } from '../../core/record.js';
import { syncRecords } from '../records.js';

export const sync = {
  // Events are checked one by one later, so that a bad one is refused alone.
  body: z.object({
    childId: idRule,
    since: z.int().check(z.gte(0)),
    zone: z.optional(z.int().check(z.gte(-720), z.lte(840))),
    events: z.array(z.unknown()).check(z.maxLength(MAX_EVENTS_PER_UPLOAD)),
  }),
  perMinute: 240,
  run: ({ uid, body, now }) => syncRecords(uid, body, now),
};
