import { buyer } from './buyer';
import { getUid, openFamily, updateFamily, useFamily } from './family';
import { rebuildRecords } from './records';
import { readSaved, removeSaved, savedKeys } from './saved';
import { childFolder, childrenFolder, familyFolder, QUEUE_KEY } from './savedFormat';
import { endSession } from './session';
import { clearTroubles } from './trouble';

/** Makes these the family's children, and wipes whatever is saved about any other. */
export function keepOnlyChildren(children) {
  const { parent, activeChildId } = useFamily.getState();
  const isKept = (key) => children.some(({ id }) => key.startsWith(childFolder(parent.uid, id)));
  removeSaved(savedKeys(childrenFolder(parent.uid)).filter((key) => !isKept(key)));
  const saved = updateFamily({
    children,
    activeChildId: children.some(({ id }) => id === activeChildId) ? activeChildId : null,
  });
  rebuildRecords();
  return saved;
}

export function wipeFamily(uid) {
  if (buyer.get() === uid) buyer.set(undefined);
  return removeSaved(savedKeys(familyFolder(uid)));
}

const holdsUnsyncedWork = (key) => QUEUE_KEY.test(key) && readSaved(key).events.length > 0;

/** Kept work stays under its parent's uid, unseen by anyone else, and uploads when that parent signs in again. */
export function closeFamily({ keepUnsynced }) {
  const saved = keepUnsynced
    ? removeSaved(savedKeys(familyFolder(getUid())).filter((key) => !holdsUnsyncedWork(key)))
    : wipeFamily(getUid());
  openFamily();
  rebuildRecords();
  endSession();
  clearTroubles();
  return saved;
}
