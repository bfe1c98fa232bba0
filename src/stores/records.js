import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { addDays } from '../../functions/core/days.js';
import { applyEvents, EMPTY_TABLES, TABLES } from '../../functions/core/record.js';
import { now, readClock } from './clock';
import { folderOf, getActiveChildId, useFamily } from './family';
import { appendEvents, queuedEvents, removeEvents } from './queue';
import { readSaved, save } from './saved';

const EMPTY_SNAPSHOT = { revision: 0, ...EMPTY_TABLES };
const NO_RECORD = { child: null, ...EMPTY_SNAPSHOT };
const USAGE_DAYS_KEPT = 2;

/** Each child's record as the screens see it: the server's last snapshot with this device's queue applied. */
export const useRecords = create(() => ({}));

const snapshotKey = (childId) => `${folderOf(childId)}snapshot`;
const snapshotOf = (childId) => readSaved(snapshotKey(childId)) ?? EMPTY_SNAPSHOT;

export const getRecord = (childId = getActiveChildId()) => useRecords.getState()[childId] ?? NO_RECORD;

export function useActiveRecord(select) {
  const childId = useFamily((family) => family.activeChildId);
  return useRecords((records) => select(records[childId] ?? NO_RECORD));
}

export function rebuildRecords() {
  const recordOf = (child) => applyEvents({ child, ...snapshotOf(child.id) }, queuedEvents(child.id));
  useRecords.setState(
    Object.fromEntries(useFamily.getState().children.map((child) => [child.id, recordOf(child)])),
    true,
  );
}

const lastAdded = create(() => []);
export const onEventsAdded = lastAdded.subscribe;

/** Shows the events at once, and resolves when they are saved. */
export async function addEvents(childId, drafts, pageFields) {
  const record = getRecord(childId);
  if (!record.child) return;
  // A change made here must outrank every change already seen, even if the other clock ran a little ahead.
  const at = Math.max(now(), ...Object.values(record.child.changedAt));
  const day = readClock().learningDay;
  const events = drafts.map((draft) => ({ id: randomUUID(), at, day, ...draft }));
  const saved = appendEvents(childId, events, pageFields);
  useRecords.setState({ [childId]: applyEvents(getRecord(childId), events) });
  lastAdded.setState(events, true);
  await saved;
}

/** Replaces the events that were sent by the rows that the server made of them. */
export function settleUpload(childId, sentEvents, { child, changes }) {
  const snapshot = { ...snapshotOf(childId), revision: child.revision };
  const changedTables = TABLES.filter((table) => Object.keys(changes[table]).length > 0);
  for (const table of changedTables) snapshot[table] = { ...snapshot[table], ...changes[table] };
  const oldestDay = addDays(readClock().allowanceDay, -USAGE_DAYS_KEPT);
  snapshot.usageDays = Object.fromEntries(Object.entries(snapshot.usageDays).filter(([day]) => day >= oldestDay));
  return Promise.all([save({ [snapshotKey(childId)]: snapshot }), removeEvents(childId, sentEvents)]);
}
