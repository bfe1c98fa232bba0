import { newChild } from '../child.js';
import { dayOf, yearOf } from '../days.js';
import { HARD_CHARACTERS_SHOWN } from '../report/hardCharacters.js';
import { buildReport } from '../report/index.js';
import { acceptUpload } from '../upload.js';

const pickRows = (rows, isWanted) => Object.fromEntries(Object.entries(rows).filter(isWanted));

/** One child's records under the server's own upload and report logic, with memory in place of Firestore. */
export function memoryRecords(profile = {}, now = Date.now()) {
  const thisYear = yearOf(dayOf(now, 0));
  const tables = { attempts: {}, changes: {}, reviewItems: {}, progress: {}, usageDays: {}, sessions: {} };
  const records = {
    tables,
    child: newChild(
      { id: 'duoduo', parentId: 'mum', nickname: '朵朵', birthYear: thisYear - 6, avatarId: 'panda', ...profile },
      { now, thisYear },
    ),
    upload: (events, since = records.child.revision, time = Date.now(), zone) =>
      acceptUpload(store, { child: records.child, since, events, zone, now: time }),
    report(today) {
      const hardest = Object.entries(tables.reviewItems)
        .filter(([, { difficulty }]) => difficulty > 0)
        .sort(([, a], [, b]) => b.difficulty - a.difficulty);
      return buildReport({
        summary: records.summary,
        hardItems: Object.fromEntries(hardest.slice(0, HARD_CHARACTERS_SHOWN)),
        today,
      });
    },
  };
  const store = {
    read: (table, ids) =>
      Object.fromEntries(ids.filter((id) => tables[table][id]).map((id) => [id, tables[table][id]])),
    readChanged: (table, since) => pickRows(tables[table], ([, { revision }]) => revision > since),
    readSummary: () => records.summary,
    write: (table, id, row) => (tables[table][id] = row),
    writeChild: (child) => (records.child = child),
    writeSummary: (summary) => (records.summary = summary),
  };
  return records;
}
