import { folderOf, getActiveChildId, useFamily } from './family';
import { readSaved, save, useSaved } from './saved';
import { deviceNoteKey } from './savedFormat';

function note(keyFor, initial) {
  const get = () => readSaved(keyFor(getActiveChildId())) ?? initial;
  return {
    get,
    async set(value) {
      const key = keyFor(getActiveChildId());
      if (key) await save({ [key]: typeof value === 'function' ? value(get()) : value });
    },
    useValue() {
      const key = useFamily(({ activeChildId }) => keyFor(activeChildId));
      return useSaved((entries) => entries[key] ?? initial);
    },
  };
}

/** A small JSON value that stays on this device: `{ get, set, useValue }`. */
export const deviceNote = (name, initial) => note(() => deviceNoteKey(name), initial);

/** The same for whichever child is active. It is wiped with that child. */
export const childNote = (name, initial) => note((childId) => childId && `${folderOf(childId)}notes/${name}`, initial);
