import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { KEY_PREFIX, parseEntry } from './savedFormat';
import { setTrouble } from './trouble';

/** Every saved entry by key. Memory changes at once and storage follows, in order. */
export const useSaved = create(() => ({}));

const unwritten = new Set();
let writing = Promise.resolve();

export const readSaved = (key) => useSaved.getState()[key];
export const savedKeys = (folder = '') =>
  Object.keys(useSaved.getState())
    .filter((key) => key.startsWith(folder))
    .sort();

function writeEntry(key) {
  const value = readSaved(key);
  return value === undefined
    ? AsyncStorage.removeItem(KEY_PREFIX + key)
    : AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

// An entry that does not fit stays in memory, still uploads, and is tried again with the next save.
async function writeEntries() {
  let failed = false;
  for (const key of [...unwritten]) {
    unwritten.delete(key);
    try {
      await writeEntry(key);
    } catch {
      unwritten.add(key);
      failed = true;
    }
  }
  setTrouble('storageFull', failed);
}

/** An undefined value removes its entry. The promise never rejects. */
export function save(entries) {
  const next = { ...useSaved.getState(), ...entries };
  for (const key of Object.keys(entries)) {
    if (entries[key] === undefined) delete next[key];
    unwritten.add(key);
  }
  useSaved.setState(next, true);
  writing = writing.then(writeEntries);
  return writing;
}

export const removeSaved = (keys) => save(Object.fromEntries(keys.map((key) => [key, undefined])));

export async function loadSaved() {
  await writing;
  unwritten.clear();
  const storedKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = {};
  const damaged = [];
  await Promise.all(
    storedKeys.map(async (storedKey) => {
      const key = storedKey.slice(KEY_PREFIX.length);
      try {
        entries[key] = parseEntry(key, await AsyncStorage.getItem(storedKey));
      } catch {
        damaged.push(key);
      }
    }),
  );
  useSaved.setState(entries, true);
  setTrouble('damaged', damaged.length > 0);
  await removeSaved(damaged);
}
