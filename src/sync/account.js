import { randomUUID } from 'expo-crypto';
import { emailRule } from '../../functions/core/forms.js';
import { reportFromRecord } from '../../functions/core/report/fromRecord.js';
import { unitProgress } from '../../functions/core/report/units.js';
import { characters, units } from '../course';
import { callApi } from '../services/api';
import { createUser, sendPasswordReset, signInUser } from '../services/auth';
import { readClock } from '../stores/clock';
import { getChild, getUid, updateFamily } from '../stores/family';
import { getRecord } from '../stores/records';
import { closeFamily } from '../stores/wipe';
import { syncChild, uploadQueues } from './exchange';
import { absorb, forgetChild, leaveFamily, request } from './request';

const LAST_UPLOAD_MS = 3000;
const LONG_CALL = { timeout: 300_000 };

const tidyEmail = (email) => emailRule.safeParse(email).data ?? email;

/** The family appears whole and at once, with the server's first reply about it. */
async function enterFamily(user, reply) {
  if (getUid() && getUid() !== user.uid) await closeFamily({ keepUnsynced: true });
  if (!getUid())
    updateFamily({
      deviceId: randomUUID(),
      parent: { ...user, consentedAt: null, speech: null, messagingLinked: false },
    });
  await absorb(reply);
}

export async function saveParentChoices({ consent, speech }) {
  await request('saveParent', { consent: consent || undefined, speech: speech ?? undefined });
}

/** The form has the guardian's consent. If the server does not get it, the account stands and is asked again. */
export async function signUp({ email, password, speech }) {
  const user = await createUser(tidyEmail(email), password);
  const reply = await callApi('saveParent', { consent: true, speech }).catch(() => ({}));
  await enterFamily(user, { ...reply, children: [] });
}

export async function signIn({ email, password }) {
  const user = await signInUser(tidyEmail(email), password);
  await enterFamily(user, await callApi('family'));
  uploadQueues();
}

/** An unknown address succeeds too, so that nobody can learn who has an account. */
export async function resetPassword(email) {
  await sendPasswordReset(tidyEmail(email)).catch((error) => {
    if (error.code !== 'wrongCredentials') throw error;
  });
}

export async function signOut() {
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, LAST_UPLOAD_MS);
    uploadQueues()
      .then(resolve)
      .then(() => clearTimeout(timer));
  });
  await leaveFamily({ keepUnsynced: true });
}

let unanswered = null;

/** Saving the same form again after a lost reply repeats the id, and so finds the child already made. */
export async function createChild({ nickname, birthYear, avatarId }) {
  const form = JSON.stringify([getUid(), nickname, birthYear, avatarId]);
  if (unanswered?.form !== form) unanswered = { form, childId: randomUUID() };
  const { child } = await request('createChild', { childId: unanswered.childId, nickname, birthYear, avatarId });
  unanswered = null;
  return child;
}

export async function updateChild(childId, { nickname, birthYear, avatarId }) {
  await request('updateChild', { childId, nickname, birthYear, avatarId });
  return getChild(childId);
}

export async function deleteChild(childId) {
  await request('deleteChild', { childId }, LONG_CALL);
  await forgetChild(childId);
}

export async function deleteAccount() {
  await request('deleteAccount', { confirm: true }, LONG_CALL).catch((error) => {
    if (error.code !== 'familyDeleted') throw error;
  });
  await leaveFamily({ keepUnsynced: false });
}

async function exportTable(childId, table) {
  const rows = {};
  let after = null;
  do {
    const page = await request('exportRecords', { childId, table, after });
    Object.assign(rows, page.rows);
    after = page.next;
  } while (after);
  return rows;
}

/** Everything that the server holds about the family, as one JSON-ready object. */
export async function exportFamily() {
  await uploadQueues();
  const { family, tables, serverTime } = await request('exportFamily');
  for (const child of family.children) {
    for (const table of tables) child[table] = await exportTable(child.id, table);
  }
  return { format: 1, exportedAt: serverTime, ...family };
}

// Units are counted here because only the app has the course.
const withUnits = (report, { reviewItems }) => ({ ...report, units: unitProgress({ units, characters, reviewItems }) });

/** The part of the report that needs no network. */
export const deviceReport = (record, today) => withUnits(reportFromRecord(record, today), record);

export async function fetchReport(childId) {
  await request('poll', { childId });
  await syncChild(childId);
  const { report } = await request('report', { childId, today: readClock().learningDay });
  return withUnits(report, getRecord(childId));
}
