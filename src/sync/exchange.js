import { MAX_EVENTS_PER_UPLOAD } from '../../functions/core/record.js';
import { deviceZone } from '../stores/clock';
import { getActiveChildId, getChild, useFamily } from '../stores/family';
import { queuedEvents } from '../stores/queue';
import { getRecord } from '../stores/records';
import { request } from './request';

const childIds = () => useFamily.getState().children.map(({ id }) => id);

/** Uploads what is queued now, oldest first, and fetches what other devices have changed. */
export async function syncChild(childId) {
  const isBehind = getChild(childId) && getChild(childId).revision !== getRecord(childId).revision;
  const uploads = Math.ceil(queuedEvents(childId).length / MAX_EVENTS_PER_UPLOAD);
  for (let left = Math.max(uploads, isBehind ? 1 : 0); left > 0; left -= 1) {
    await request('sync', () => ({
      childId,
      since: getRecord(childId).revision,
      zone: deviceZone(),
      events: queuedEvents(childId).slice(0, MAX_EVENTS_PER_UPLOAD),
    }));
  }
}

/** One child's failure does not hold up a sibling, unless it is the network's. */
async function syncChildren() {
  let allSynced = true;
  for (const childId of childIds()) {
    await syncChild(childId).catch((error) => {
      if (error.code === 'offline') throw error;
      allSynced = false;
    });
  }
  return allSynced;
}

/**
 * Background work gives true or false and never rejects: the queue keeps everything for the next try. Asked for
 * while it runs, it runs once more afterwards, however often it was asked.
 */
export function inBackground(work) {
  let running = null;
  let waiting = null;
  function start() {
    waiting = null;
    running = work()
      .catch(() => false)
      .finally(() => (running = null));
    return running;
  }
  return () => waiting ?? (running ? (waiting = running.then(start)) : start());
}

export const uploadQueues = inBackground(syncChildren);

export const syncNow = inBackground(async () => {
  await request('family');
  return uploadQueues();
});

export const poll = inBackground(async () => {
  const childId = getActiveChildId();
  const reply = childId && (await request('poll', { childId }));
  if (!reply || [...reply.childIds].sort().join() !== childIds().sort().join()) await request('family');
  return uploadQueues();
});
