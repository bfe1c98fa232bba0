import { newChild } from '../../functions/core/child.js';
import { addDays, yearOf } from '../../functions/core/days.js';
import { applyEvents, EMPTY_TABLES } from '../../functions/core/record.js';
import { lessonsOf } from '../../src/course';
import { readClock } from '../../src/stores/clock';
import { updateFamily } from '../../src/stores/family';
import { rebuildRecords, settleUpload } from '../../src/stores/records';
import { removeSaved, savedKeys } from '../../src/stores/saved';

const UID = 'seeded-parent';
const CHILD_ID = 'seeded-child';
const STEP_SCORES = { recognise: 100, read: null, write: 85, practise: 90, test: 80 };
const DAYS_FROM_MISS_TO_REVIEWS = [1, 3, 7, 14, 29];

function lessonEvents({ id, mode, characterIds }, day) {
  return [
    { type: 'lessonStart', day, lessonId: id, mode },
    { type: 'lessonFinish', day, lessonId: id, characterIds, stepScores: STEP_SCORES },
  ];
}

/** A miss, then just enough right reviews to leave the character in `box` and due today. Box 6 is mastered. */
function boxEvents({ characterId, box = 1, ...miss }, today) {
  const missedOn = addDays(today, -(DAYS_FROM_MISS_TO_REVIEWS[box - 1] ?? 30));
  const attempt = { type: 'attempt', characterId, step: 'test', skill: 'recognise' };
  return [
    { ...attempt, ...miss, day: missedOn, source: 'lesson', correct: false },
    ...DAYS_FROM_MISS_TO_REVIEWS.slice(0, box - 1).map((days) => ({
      ...attempt,
      day: addDays(missedOn, days),
      source: 'review',
      correct: true,
    })),
  ];
}

/**
 * Puts a family and its active child into the stores at once, with no server, and returns the child's id.
 * `completed` lessons were finished yesterday. `due` lists glyphs, or `{ characterId, box, step, picked, ... }`.
 */
export function seedLearner({
  age = 6,
  mode,
  nickname = '朵朵',
  avatarId = 'panda',
  placed = true,
  member = false,
  speech = 'device',
  completed = 0,
  due = [],
  controls = {},
  minutesUsed = 0,
} = {}) {
  const { time, learningDay: today } = readClock();
  const thisYear = yearOf(today);
  const created = newChild(
    { id: CHILD_ID, parentId: UID, nickname, avatarId, birthYear: thisYear - Number(age) },
    { now: time, thisYear },
  );
  const chosenMode = mode ?? created.mode;
  const lessons = lessonsOf(chosenMode);
  const placement = { type: 'placement', correctCount: null, startLessonId: lessons[0]?.id, startLessonIds: {} };
  const events = [
    { type: 'mode', mode: chosenMode },
    { type: 'controls', fields: controls },
    { type: 'usage', day: today, deviceId: 'another-device', daySeconds: minutesUsed * 60 },
    ...(placed ? [placement] : []),
    ...lessons.slice(0, Number(completed)).flatMap((lesson) => lessonEvents(lesson, addDays(today, -1))),
    ...[...due].flatMap((entry) => boxEvents(typeof entry === 'string' ? { characterId: entry } : entry, today)),
  ];
  const { child, ...changes } = applyEvents(
    { child: created, ...EMPTY_TABLES },
    events.map((event) => ({ at: time, ...event })),
  );

  removeSaved(savedKeys('family/'));
  updateFamily({
    parent: { uid: UID, email: 'parent@example.com', consentedAt: time, speech, messagingLinked: false },
    deviceId: 'seeded-device',
    children: [child],
    childrenLoaded: true,
    activeChildId: CHILD_ID,
    entitlements: member ? [{ productId: 'lifetime', active: true, expiresAt: null }] : [],
  });
  settleUpload(CHILD_ID, [], { child, changes });
  rebuildRecords();
  return CHILD_ID;
}
