import { changeControls, editChild, setForceClose } from '../api/children.js';
import { childRef } from '../api/firebase.js';
import { readReport } from '../api/records.js';
import { CHINA_ZONE, dayOf } from '../core/days.js';
import { restLock } from '../core/usage.js';
import { briefReport, fullReport } from './reportText.js';
import { SAY, sentText } from './wording.js';

/** A child's days are counted where their device last was. */
const todayOf = ({ zone = CHINA_ZONE }, now) => dayOf(now, zone);

async function lockOf({ uid, now }, child) {
  const usage = await childRef(uid, child.id).collection('usageDays').doc(todayOf(child, now)).get();
  return restLock(child.controls, usage.data());
}

const CONTROLS = {
  limit: [changeControls, ({ dailyMinutes }) => ({ dailyMinutes })],
  pace: [changeControls, ({ pace }) => ({ pace })],
  close: [setForceClose, () => true],
  unlock: [setForceClose, () => false],
};

async function control(chat, command, children) {
  const { uid, now, transaction } = chat;
  const [change, valueOf] = CONTROLS[command.type];
  // Begun together, because a transaction must ask for all its reads before its first write.
  const changed = await Promise.all(children.map(({ id }) => change(uid, id, valueOf(command), now, transaction)));
  const locks = await Promise.all(changed.map((child) => lockOf(chat, child)));
  return sentText(
    command.type,
    changed.map((child, index) => ({ child, before: children[index], lock: locks[index] })),
    now,
  );
}

async function report(chat, _command, children) {
  const { uid, now } = chat;
  const reports = await Promise.all(children.map((child) => readReport(uid, child.id, todayOf(child, now))));
  if (children.length > 1) return children.map((child, index) => briefReport(child, reports[index], now)).join('\n\n');
  return fullReport(children[0], reports[0], await lockOf(chat, children[0]), now);
}

async function rename({ uid, now, transaction }, { nickname }, [child, ...others]) {
  if (others.length > 0) return SAY.howTo.rename;
  return SAY.renamed(child, await editChild(uid, child.id, { nickname }, now, transaction));
}

/** Carries out a command for these children of the sender's family, and gives the reply. */
export const commandChildren = (chat, command, children) =>
  (({ report, rename })[command.type] ?? control)(chat, command, children);
