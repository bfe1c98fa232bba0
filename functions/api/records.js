import { HARD_CHARACTERS_SHOWN } from '../core/report/hardCharacters.js';
import { buildReport } from '../core/report/index.js';
import { acceptUpload } from '../core/upload.js';
import { childOf, saveChild } from './children.js';
import { childRef, db, rowsOf } from './firebase.js';

// The summary is kept as JSON text: as a map, Firestore would index each of its hundreds of days on every upload.
const summaryRef = (child) => child.collection('summaries').doc('report');
const summaryOf = (document) => (document.exists ? JSON.parse(document.get('json')) : undefined);

function recordStore(transaction, child) {
  return {
    read: async (table, ids) =>
      ids.length > 0 ? rowsOf(await transaction.getAll(...ids.map((id) => child.collection(table).doc(id)))) : {},
    // Every upload writes the child's document, which the transaction holds, so this query needs no lock of its own.
    readChanged: async (table, since) =>
      rowsOf((await child.collection(table).where('revision', '>', since).get()).docs),
    readSummary: async () => summaryOf(await transaction.get(summaryRef(child))),
    write: (table, id, row) => transaction.set(child.collection(table).doc(id), row),
    writeChild: (after, before) => saveChild(transaction, child, before, after),
    writeSummary: (summary) => transaction.set(summaryRef(child), { json: JSON.stringify(summary) }),
  };
}

export function syncRecords(uid, { childId, ...upload }, now) {
  const ref = childRef(uid, childId);
  return db.runTransaction(
    async (transaction) =>
      acceptUpload(recordStore(transaction, ref), { child: childOf(await transaction.get(ref)), ...upload, now }),
    { readOnly: upload.events.length === 0 },
  );
}

/** At most twelve reads, however long the history. */
export async function readReport(uid, childId, today) {
  const ref = childRef(uid, childId);
  const [[child, summary], hardest] = await Promise.all([
    db.getAll(ref, summaryRef(ref)),
    ref
      .collection('reviewItems')
      .where('difficulty', '>', 0)
      .orderBy('difficulty', 'desc')
      .limit(HARD_CHARACTERS_SHOWN)
      .get(),
  ]);
  const { lastSeenAt } = childOf(child);
  return { ...buildReport({ summary: summaryOf(summary), hardItems: rowsOf(hardest.docs), today }), lastSeenAt };
}
