import { AppState } from 'react-native';
import { onUserChange } from '../services/auth';
import { billingService } from '../services/billing';
import { watchNetwork } from '../services/network';
import { onPush } from '../services/push';
import { removeSharedFiles } from '../services/share';
import { openClock, saveClock, useClock } from '../stores/clock';
import { getUid, openFamily, useFamily } from '../stores/family';
import { useCounting } from '../stores/limits';
import { onEventsAdded, rebuildRecords } from '../stores/records';
import { loadSaved } from '../stores/saved';
import { setTrouble } from '../stores/trouble';
import { openUnreadTroubles } from '../stores/unreadTroubles';
import { wipeDeletedFamilies } from './deletedFamilies';
import { keepLessonsReady } from './downloads';
import { poll, syncNow, uploadQueues } from './exchange';
import { createMeter } from './meter';
import { deliverPurchases, retryPurchases } from './purchases';
import { sharePushToken } from './pushToken';

export { syncNow };

// Early enough for the answer to land inside the minute that a force close is promised in.
const POLL_EVERY_MS = 55_000;
const GATHER_ANSWERS_MS = 10_000;

export async function openSavedData() {
  await loadSaved();
  openClock();
  openFamily();
  openUnreadTroubles();
  rebuildRecords();
}

function every(milliseconds, action) {
  const timer = setInterval(action, milliseconds);
  return () => clearInterval(timer);
}

function onChange(store, select, action) {
  return store.subscribe((state, previous) => select(state) !== select(previous) && action());
}

/** Answers travel a few at a time and other changes at once. Time reports go with either, or with the next poll. */
function startUploads() {
  let timer = null;
  function upload() {
    clearTimeout(timer);
    timer = null;
    uploadQueues();
    keepLessonsReady();
  }
  const unsubscribe = onEventsAdded((events) => {
    if (events.some(({ type }) => type !== 'usage' && type !== 'attempt')) upload();
    else if (events.some(({ type }) => type === 'attempt')) timer ??= setTimeout(upload, GATHER_ANSWERS_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

export function startSync() {
  const meter = createMeter();
  const inForeground = () => AppState.currentState !== 'background';
  const measure = () => meter(inForeground());
  const catchUp = () =>
    syncNow().then((reached) =>
      Promise.all([keepLessonsReady(), deliverPurchases(), wipeDeletedFamilies(), reached && sharePushToken()]),
    );

  function followAppState(state) {
    measure();
    saveClock();
    if (state === 'active') catchUp();
    else uploadQueues();
  }

  let wasConnected = true;
  function followNetwork(isConnected) {
    if (isConnected && !wasConnected) catchUp();
    wasConnected = isConnected;
  }

  const appState = AppState.addEventListener('change', followAppState);
  const stops = [
    () => appState.remove(),
    watchNetwork(followNetwork),
    startUploads(),
    every(1000, measure),
    every(POLL_EVERY_MS, () => inForeground() && poll().then(keepLessonsReady)),
    every(POLL_EVERY_MS, () => inForeground() && retryPurchases()),
    billingService.onEntitlementChange(deliverPurchases),
    onPush(syncNow),
    useCounting.subscribe(measure),
    // A poll covers only the active child, and a parent who takes over is shown the siblings too.
    useCounting.subscribe((counting) => counting || syncNow()),
    onChange(useFamily, ({ activeChildId }) => activeChildId, catchUp),
    // The server confirms each new day at once, or takes it back if only a turned clock began it.
    onChange(useClock, ({ allowanceDay }) => allowanceDay, catchUp),
    onUserChange((uid) => !uid && getUid() && setTrouble('signInAgain', true)),
  ];
  measure();
  catchUp();
  removeSharedFiles();
  return () => stops.forEach((stop) => stop());
}
