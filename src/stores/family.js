import { create } from 'zustand';
import { isMember } from '../../functions/core/membership.js';
import { now, useClock } from './clock';
import { readSaved, save, savedKeys, useSaved } from './saved';
import { ACCOUNT_KEY, accountKey, childFolder, familyFolder, QUEUE_KEY } from './savedFormat';

const SIGNED_OUT = {
  parent: null,
  deviceId: null,
  children: [],
  childrenLoaded: false,
  activeChildId: null,
  entitlements: [],
};

/** The signed-in family as the server last described it. */
export const useFamily = create(() => SIGNED_OUT);

export function openFamily() {
  const key = savedKeys().find((savedKey) => ACCOUNT_KEY.test(savedKey));
  useFamily.setState({ ...SIGNED_OUT, ...readSaved(key) }, true);
}

export function updateFamily(fields) {
  useFamily.setState(fields);
  const family = useFamily.getState();
  return save(family.parent ? { [accountKey(family.parent.uid)]: family } : {});
}

export const selectChild = (activeChildId) => updateFamily({ activeChildId });
export const getActiveChildId = () => useFamily.getState().activeChildId;
export const getUid = () => useFamily.getState().parent?.uid;
export const getChild = (childId) => useFamily.getState().children.find(({ id }) => id === childId);
export const folderOf = (childId) => childFolder(getUid(), childId);

export const hasMembership = () => isMember(useFamily.getState().entitlements, now());

export function useMembership() {
  const entitlements = useFamily((family) => family.entitlements);
  return useClock(({ time }) => isMember(entitlements, time));
}

/** Answers and changes that the server has not confirmed. Time reports are left out: there nearly always is one. */
export function useUnsyncedCount() {
  const folder = useFamily(({ parent }) => familyFolder(parent?.uid));
  return useSaved(
    (entries) =>
      Object.keys(entries)
        .filter((key) => key.startsWith(folder) && QUEUE_KEY.test(key))
        .flatMap((key) => entries[key].events)
        .filter(({ type }) => type !== 'usage').length,
  );
}
