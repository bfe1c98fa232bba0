import { create } from 'zustand';
import { advanceDay, dayOf, greatest } from '../../functions/core/days.js';
import { readSaved, save } from './saved';
import { CLOCK_KEY } from './savedFormat';

export const deviceZone = () => -new Date().getTimezoneOffset();
export const localDay = (time) => dayOf(time, deviceZone());

function startingClock(saved) {
  const time = Date.now();
  const fresh = { time, offset: 0, today: advanceDay(null, time, deviceZone()), confirmed: null };
  return { ...(saved ?? fresh), ticks: performance.now() };
}

let clock = startingClock();

/** The server's time where it is known. It follows the device's clock forward, because phones sleep, but never back. */
export function now() {
  const ticks = performance.now();
  clock = { ...clock, ticks, time: Math.max(clock.time + ticks - clock.ticks, Date.now() + clock.offset) };
  return Math.round(clock.time);
}

/** Limits and pace count by `allowanceDay`. Reviews fall due by `learningDay`, the date that the family sees. */
export function readClock() {
  const time = now();
  clock.today = advanceDay(clock.today, time, deviceZone());
  return {
    time,
    allowanceDay: clock.today.day,
    learningDay: greatest(clock.today.day, localDay(Date.now())),
  };
}

export const useClock = create(readClock);
export const tickClock = () => useClock.setState(readClock());

export function saveClock() {
  tickClock();
  const { time, offset, today, confirmed } = clock;
  return save({ [CLOCK_KEY]: { time, offset, today, confirmed } });
}

/** Also takes back a day that only a turned clock had begun. */
export function setServerTime(time) {
  const today = advanceDay(clock.today.beganAt <= time ? clock.today : clock.confirmed, time, deviceZone());
  clock = { time, ticks: performance.now(), offset: time - Date.now(), today, confirmed: today };
  return saveClock();
}

export function openClock() {
  clock = startingClock(readSaved(CLOCK_KEY));
  tickClock();
}
