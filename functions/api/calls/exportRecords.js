import { FieldPath } from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { idRule } from '../../core/events.js';
import { TABLES } from '../../core/record.js';
import { readChild } from '../children.js';
import { childRef, rowsOf } from '../firebase.js';

export const RECORD_TABLES = [...TABLES, 'sessions', 'attempts', 'changes'];
const PAGE_SIZE = 2000;

export const exportRecords = {
  body: z.object({
    childId: idRule,
    table: z.enum(RECORD_TABLES),
    after: z.nullish(z.string().check(z.regex(/^[\p{L}\d][\w-]{0,63}$/u))),
  }),
  perMinute: 240,
  async run({ uid, body: { childId, table, after } }) {
    await readChild(uid, childId);
    const page = childRef(uid, childId).collection(table).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
    const { docs } = await (after ? page.startAfter(after) : page).get();
    return { rows: rowsOf(docs), next: docs.length === PAGE_SIZE ? docs.at(-1).id : null };
  },
};
