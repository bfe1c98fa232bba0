import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { copiesOf, entryKeysIn, entryText, parseEntry } from './savedFormat';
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

// A spare is written last and removed first, so that it never stands in for a newer entry.
async function writeEntry(key) {
  const value = readSaved(key);
  if (value === undefined) {
    for (const copy of copiesOf(key).reverse()) await AsyncStorage.removeItem(copy);
  } else {
    const text = entryText(key, value);
    for (const copy of copiesOf(key)) await AsyncStorage.setItem(copy, text);
  }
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

async function readEntry(key, onDamage) {
  for (const copy of copiesOf(key)) {
    try {
      return parseEntry(key, await AsyncStorage.getItem(copy));
    } catch {
      onDamage();
    }
  }
}

/** A damaged entry is written again from its spare, or else removed. */
export async function loadSaved() {
  await writing;
  unwritten.clear();
  const entries = {};
  await Promise.all(
    entryKeysIn(await AsyncStorage.getAllKeys()).map(async (key) => {
      const value = await readEntry(key, () => unwritten.add(key));
      if (value !== undefined) entries[key] = value;
    }),
  );
  useSaved.setState(entries, true);
  setTrouble('damaged', unwritten.size > 0);
  await save({});
}
