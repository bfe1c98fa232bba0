import { expect } from '@playwright/test';
import { newFamily } from '../../functions/api/testing/emulators.js';
import { dayOf } from '../../functions/core/days.js';
import { event } from '../../functions/core/testing/events.js';
import { inUploads } from '../../functions/core/testing/longHistory.js';
import { chooseChild, shown, signIn } from './family.js';

const hoursWest = new Date().getUTCHours() - 12;

/** For `test.use`: a zone where it is now about noon on TODAY, so that no test meets midnight. */
export const AT_NOON = { timezoneId: `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}` };
export const TODAY = dayOf(Date.now(), 0);

export const controls = (fields) => event('controls', TODAY, { fields });
export const started = (lessonId) => event('lessonStart', TODAY, { lessonId, mode: 'curriculum' });
const placement = () => event('placement', TODAY, { correctCount: null, startLessonId: '1a-01', startLessonIds: {} });

/** A family made through the API, whose 朵朵 is placed and has these events behind her. */
export async function familyWith(events = []) {
  const family = await newFamily();
  for (const upload of inUploads([placement(), ...events])) await family.upload(upload);
  return family;
}

/** One of the child's tables as the server holds it, by id. */
export const serverRows = async ({ call, childId }, table) => (await call('exportRecords', { childId, table })).rows;

export async function openAs(page, { email }, nickname) {
  await signIn(page, email);
  await chooseChild(page, nickname);
  await expect(shown(page, 'home').or(shown(page, 'rest'))).toBeVisible();
}

export const BACKEND = /identitytoolkit|securetoken|asia-east2/;

/** Cuts the app off from the server, while its own files still load as a phone's would. Gives the way back online. */
export async function goOffline(page) {
  await page.route(BACKEND, (route) => route.abort('internetdisconnected'));
  return () => page.unroute(BACKEND);
}
