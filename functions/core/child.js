export const MIN_DAILY_MINUTES = 10;
export const MAX_DAILY_MINUTES = 120;
const SCHOOL_AGE = 6;

export function newChild({ id, parentId, nickname, birthYear, avatarId }, { now, thisYear }) {
  const atSchool = thisYear - birthYear >= SCHOOL_AGE;
  return {
    id,
    parentId,
    nickname,
    birthYear,
    avatarId,
    createdAt: now,
    mode: atSchool ? 'curriculum' : 'themed',
    currentLessonId: null,
    bookmarks: { themed: null, curriculum: null },
    placement: null,
    placedLessonIds: [],
    controls: { dailyMinutes: atSchool ? 30 : 20, pace: 2, pinyin: null, forceClosedAt: null, updatedAt: now },
    changedAt: {},
    lastSeenAt: null,
    revision: 0,
  };
}

function bandOf(age) {
  if (age <= 4) return 'young';
  return age <= 6 ? 'middle' : 'older';
}

export function learnerOf({ id, nickname, avatarId, birthYear, mode, placement, controls }, thisYear) {
  const age = thisYear - birthYear;
  const band = bandOf(age);
  return {
    id,
    nickname,
    avatarId,
    age,
    band,
    showPinyin: controls.pinyin ?? band !== 'young',
    mode,
    placed: placement !== null,
  };
}

/** Field by field the newest change wins, in whatever order changes arrive. */
function change(child, fields, at, place) {
  const names = Object.keys(fields).filter((name) => at >= (child.changedAt[name] ?? 0));
  const changed = {
    ...child,
    ...place(Object.fromEntries(names.map((name) => [name, fields[name]]))),
    changedAt: { ...child.changedAt, ...Object.fromEntries(names.map((name) => [name, at])) },
  };
  return { ...changed, currentLessonId: changed.bookmarks[changed.mode] };
}

export const withMode = (child, { mode, at }) => change(child, { mode }, at, (won) => won);

export const withBookmarks = (child, lessonIds, at) =>
  change(child, lessonIds, at, (won) => ({ bookmarks: { ...child.bookmarks, ...won } }));

export const withControls = (child, { fields, at }) =>
  change(child, fields, at, (won) => ({
    controls: { ...child.controls, ...won, updatedAt: Math.max(child.controls.updatedAt, at) },
  }));

/** An unlock names the lock it clears, so a late one cannot clear a newer lock. */
export const withUnlock = (child, { forceClosedAt }) =>
  child.controls.forceClosedAt === forceClosedAt
    ? { ...child, controls: { ...child.controls, forceClosedAt: null } }
    : child;

export function withPlacement(child, { at, correctCount, startLessonId, startLessonIds }) {
  const placement = { takenAt: at, correctCount, startLessonId };
  const placedLessonIds = [...new Set([...child.placedLessonIds, ...Object.values(startLessonIds)])].sort();
  return change(withBookmarks(child, startLessonIds, at), { placement }, at, (won) => ({ ...won, placedLessonIds }));
}
