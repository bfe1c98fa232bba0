import { isFamilyDeleted } from '../services/api';
import { getUid } from '../stores/family';
import { savedKeys } from '../stores/saved';
import { uidsIn } from '../stores/savedFormat';
import { hasTrouble } from '../stores/trouble';
import { wipeFamily } from '../stores/wipe';
import { leaveFamily } from './request';

/** No ordinary call speaks for a family whose sign-in has lapsed, or that signed out and left unsynced work. */
export async function wipeDeletedFamilies() {
  for (const uid of uidsIn(savedKeys())) {
    const signedIn = uid === getUid() && !hasTrouble('signInAgain');
    if (signedIn || !(await isFamilyDeleted(uid))) continue;
    await (uid === getUid() ? leaveFamily({ keepUnsynced: false }) : wipeFamily(uid));
  }
}
