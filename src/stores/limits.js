import { useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { restLock, secondsLeft } from '../../functions/core/usage.js';
import { readClock, useClock } from './clock';
import { getActiveChildId } from './family';
import { queuedEvents } from './queue';
import { addEvents, getRecord, useActiveRecord, useRecords } from './records';
import { useSaved } from './saved';

const CONTROL_EVENTS = ['controls', 'unlock', 'grant'];

const lockOn =
  (day) =>
  ({ child, usageDays }) =>
    child && restLock(child.controls, usageDays[day]);
const secondsLeftOn =
  (day) =>
  ({ child, usageDays }) =>
    child && secondsLeft(child.controls, usageDays[day]);
const useAllowanceDay = () => useClock(({ allowanceDay }) => allowanceDay);

/** `pending` is true until the server has this device's changes. Null for an unknown child. */
export function useControls(childId) {
  const controls = useRecords(useShallow((records) => records[childId]?.child.controls));
  const pending = useSaved(() => queuedEvents(childId).some(({ type }) => CONTROL_EVENTS.includes(type)));
  return useMemo(() => (controls ? { ...controls, pending } : null), [controls, pending]);
}

export const setControls = (childId, fields) => addEvents(childId, [{ type: 'controls', fields }]);

export const getSecondsLeft = (childId) => secondsLeftOn(readClock().allowanceDay)(getRecord(childId));

export function useTimeLeft() {
  const day = useAllowanceDay();
  return useActiveRecord((record) => {
    const seconds = secondsLeftOn(day)(record);
    return seconds === null ? null : Math.max(0, Math.ceil(seconds / 60));
  });
}

export function useUsageToday(childId) {
  const day = useAllowanceDay();
  return useRecords((records) => records[childId]?.usageDays[day]);
}

export const useRestLock = () => useActiveRecord(lockOn(useAllowanceDay()));
export const getRestLock = (childId) => lockOn(readClock().allowanceDay)(getRecord(childId));

/** Time already overrun is forgiven, so the child really gets the minutes that the parent chose. */
export function grantMinutes(minutes) {
  const overrun = Math.max(0, -getSecondsLeft());
  return addEvents(getActiveChildId(), [
    { type: 'grant', day: readClock().allowanceDay, seconds: minutes * 60 + overrun },
  ]);
}

export async function clearForceClose(childId = getActiveChildId()) {
  const forceClosedAt = getRecord(childId).child?.controls.forceClosedAt;
  if (forceClosedAt) await addEvents(childId, [{ type: 'unlock', forceClosedAt }]);
}

export function isGuarded(childId) {
  const { child } = getRecord(childId);
  return child !== null && (child.controls.dailyMinutes !== null || child.controls.forceClosedAt !== null);
}

/** Whether a child's screen is showing. Time on parents' screens is not counted. */
export const useCounting = create(() => false);
export const setCounting = (counting) => useCounting.setState(counting, true);
