import { randomUUID } from 'expo-crypto';
import { MINUTE_MS } from '../../functions/core/days.js';
import { now, readClock, saveClock } from './clock';
import { getActiveChildId, useFamily } from './family';
import { addEvents, getRecord } from './records';

const LONGEST_PAUSE_MS = 3 * MINUTE_MS;

let session = null;

/** One child's unbroken spell of use. A pause, another child or midnight begins a new one. */
export function currentSession(childId = getActiveChildId(), usedSeconds = 0) {
  const day = readClock().allowanceDay;
  const time = now();
  const since = time - usedSeconds * 1000;
  const continues = session?.childId === childId && session.day === day && since - session.activeAt <= LONGEST_PAUSE_MS;
  if (!continues) session = { id: randomUUID(), childId, day, startedAt: since, seconds: 0 };
  session = { ...session, activeAt: time, seconds: session.seconds + usedSeconds };
  return session;
}

export function endSession() {
  session = null;
}

export function recordUse(childId, seconds) {
  const { id: sessionId, day, startedAt, seconds: sessionSeconds } = currentSession(childId, seconds);
  const { deviceId } = useFamily.getState();
  const daySeconds = (getRecord(childId).usageDays[day]?.deviceSeconds[deviceId] ?? 0) + seconds;
  return Promise.all([
    addEvents(childId, [{ type: 'usage', day, deviceId, daySeconds, sessionId, startedAt, sessionSeconds }]),
    saveClock(),
  ]);
}
