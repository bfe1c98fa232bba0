import { addDays, CHINA_ZONE, dayOf } from './days.js';
import { eventRule } from './events.js';
import { applyEvents, rowChangesOf, TABLES } from './record.js';
import { withDifficulty } from './report/hardCharacters.js';
import { addToSummary } from './report/summary.js';
import { addToSession } from './sessions.js';

const MOST_DAYS_AHEAD = 7;

const isAttempt = ({ type }) => type === 'attempt';
const unique = (values) => [...new Set(values)];
const byTable = async (load) =>
  Object.fromEntries(await Promise.all(TABLES.map(async (table) => [table, await load(table)])));

/** A clock turned far forward must not outrank later changes or put a review off for years. */
function keptInThePresent(event, now) {
  const today = dayOf(now, CHINA_ZONE);
  return {
    ...event,
    at: Math.min(event.at, now),
    ...(event.startedAt > now && { startedAt: now }),
    day: event.day > addDays(today, MOST_DAYS_AHEAD) ? today : event.day,
  };
}

function sortOut(sentEvents, now) {
  const results = sentEvents.map((event) => eventRule.safeParse(event));
  const valid = results.filter(({ success }) => success).map(({ data }) => keptInThePresent(data, now));
  return {
    valid: [...new Map(valid.map((event) => [event.id, event])).values()],
    refused: results.flatMap(({ success, error }, index) =>
      success ? [] : [{ index, field: error.issues[0].path.join('.') }],
    ),
  };
}

// Usage reports are running totals, so they are safe to repeat and are not logged.
function logOf(event) {
  if (event.type === 'usage') return null;
  return isAttempt(event) ? 'attempts' : 'changes';
}

async function unseenOf(events, store) {
  const idsIn = (log) => events.filter((event) => logOf(event) === log).map(({ id }) => id);
  const logged = await Promise.all(['attempts', 'changes'].map((log) => store.read(log, idsIn(log))));
  const seenIds = new Set(logged.flatMap(Object.keys));
  return events.filter(({ id }) => !seenIds.has(id));
}

/** What other devices changed. Of the usage only the days around today matter to a device. */
function readMissed(store, table, since, now) {
  if (table !== 'usageDays') return store.readChanged(table, since);
  return store.read(
    table,
    [-1, 0, 1].map((days) => addDays(dayOf(now, 0), days)),
  );
}

function fold(before, events) {
  const after = applyEvents(before, events);
  const reviewItems = { ...after.reviewItems };
  for (const attempt of events.filter(isAttempt)) {
    reviewItems[attempt.characterId] = withDifficulty(reviewItems[attempt.characterId], attempt);
  }
  const sessions = { ...before.sessions };
  for (const event of events.filter(({ sessionId }) => sessionId)) {
    sessions[event.sessionId] = addToSession(sessions[event.sessionId], event);
  }
  return { ...after, reviewItems, sessions };
}

function commit(store, { before, events, summary, zone, now }) {
  const after = fold(before, events);
  const revision = before.child.revision + 1;
  for (const event of events.filter(logOf))
    store.write(logOf(event), event.id, { ...event, childId: before.child.id, synced: true });
  for (const table of [...TABLES, 'sessions']) {
    const changedRows = Object.entries(after[table]).filter(([id, row]) => row !== before[table][id]);
    for (const [id, row] of changedRows) store.write(table, id, { ...row, revision });
  }
  const child = { ...after.child, revision, lastSeenAt: now, ...(zone !== undefined && { zone }) };
  store.writeChild(child, before.child);
  store.writeSummary(addToSummary(summary, { before, after, attempts: events.filter(isAttempt) }));
  return { ...after, child };
}

function forDevice(rows) {
  return Object.fromEntries(Object.entries(rows).map(([id, { revision, misses, difficulty, ...row }]) => [id, row]));
}

/**
 * The server's half of a sync. `store` is one transaction over one child's records. The cost follows the events
 * sent and the rows changed since the device's revision, never the length of the history.
 */
export async function acceptUpload(store, { child, since, events: sentEvents, zone, now }) {
  const { valid, refused } = sortOut(sentEvents, now);
  const touchedIds = (table) =>
    unique(valid.flatMap(rowChangesOf).flatMap(([name, id]) => (name === table ? [id] : [])));
  const [events, touched, missed, sessions, summary] = await Promise.all([
    unseenOf(valid, store),
    byTable((table) => store.read(table, touchedIds(table))),
    byTable((table) => (since === child.revision ? {} : readMissed(store, table, since, now))),
    store.read('sessions', unique(valid.flatMap(({ sessionId }) => sessionId ?? []))),
    valid.length > 0 ? store.readSummary() : undefined,
  ]);
  const before = { child, ...touched, sessions };
  const after = events.length > 0 ? commit(store, { before, events, summary, zone, now }) : before;
  return {
    child: after.child,
    changes: await byTable((table) => forDevice({ ...missed[table], ...after[table] })),
    refused,
  };
}
