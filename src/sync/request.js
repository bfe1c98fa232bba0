import { callApi } from '../services/api';
import { signOutUser } from '../services/auth';
import { failure } from '../services/failure';
import { removeSharedFiles } from '../services/share';
import { setServerTime } from '../stores/clock';
import { getChild, getUid, updateFamily, useFamily } from '../stores/family';
import { settleUpload } from '../stores/records';
import { setTrouble } from '../stores/trouble';
import { closeFamily, keepOnlyChildren } from '../stores/wipe';

const FRESH_REPLY_MS = 30_000;

let lastTurn = Promise.resolve();

/** The app is signed out once its own record is gone, so the SDK, which may be waiting on the network, is not awaited. */
export function leaveFamily({ keepUnsynced }) {
  signOutUser().catch(() => {});
  removeSharedFiles();
  return closeFamily({ keepUnsynced });
}

function childrenWith(child) {
  const { children } = useFamily.getState();
  return getChild(child.id) ? children.map((known) => (known.id === child.id ? child : known)) : [...children, child];
}

/** Takes whatever a reply says about the family into the stores. */
export function absorb({ parent, entitlements, children, child, changes, refused }, sent) {
  setTrouble('unreachable', false);
  setTrouble('signInAgain', false);
  if (refused?.length > 0) setTrouble('refused', true);
  return Promise.all([
    changes && settleUpload(child.id, sent.events, { child, changes }),
    (children || child) && keepOnlyChildren(children ?? childrenWith(child)),
    parent && updateFamily({ parent: { ...useFamily.getState().parent, ...parent } }),
    entitlements && updateFamily({ entitlements }),
    children && updateFamily({ childrenLoaded: true }),
  ]);
}

export function forgetChild(childId) {
  removeSharedFiles();
  return keepOnlyChildren(useFamily.getState().children.filter(({ id }) => id !== childId));
}

async function heed(code, sent) {
  setTrouble('unreachable', code === 'offline' || code === 'server');
  if (code === 'unauthenticated' || code === 'accountDisabled') setTrouble('signInAgain', true);
  if (code === 'childDeleted') await forgetChild(sent.childId);
  if (code === 'familyDeleted') await leaveFamily({ keepUnsynced: false });
}

async function send(uid, name, body, options) {
  if (!uid || getUid() !== uid) throw failure('unauthenticated');
  const sent = typeof body === 'function' ? body() : body;
  const sentAt = Date.now();
  const reply = await callApi(name, sent, { ...options, uid }).catch(async (error) => {
    if (getUid() === uid) await heed(error.code, sent);
    throw error;
  });
  if (getUid() !== uid) throw failure('unauthenticated');
  // A reply that waited while the phone slept no longer tells the time.
  if (Math.abs(Date.now() - sentAt) < FRESH_REPLY_MS) setServerTime(reply.serverTime);
  await absorb(reply, sent);
  return reply;
}

/**
 * Calls the server for the signed-in family and absorbs the reply. Calls take turns, so an older reply never
 * overwrites a newer one. A `body` that is a function is read when its turn comes.
 */
export function request(name, body = {}, options = {}) {
  const uid = getUid();
  const turn = lastTurn.then(() => send(uid, name, body, options));
  lastTurn = turn.catch(() => {});
  return turn;
}
