import * as z from 'zod/mini';
import { MAX_DAILY_MINUTES, MIN_DAILY_MINUTES } from './child.js';
import { MODES, SKILLS, STEPS } from './progress.js';

const whole = (min, max) => z.int().check(z.gte(min), z.lte(max));

// Ids become document names and object keys, so one such as 'constructor' is refused.
export const idRule = z.string().check(
  z.regex(/^[a-z0-9][\w-]{0,63}$/i),
  z.refine((id) => !(id in {})),
);
export const dayRule = z.iso.date().check(z.regex(/^2/));
const time = whole(0, Date.UTC(3000, 0));
const seconds = whole(0, 7 * 86_400);
const score = whole(0, 100);
const characterId = z.string().check(z.regex(/^\p{Script=Han}$/u));
const note = z.nullish(z.string().check(z.maxLength(48)));

export const controlFieldsRule = z.partial(
  z.object({
    dailyMinutes: z.nullable(whole(MIN_DAILY_MINUTES, MAX_DAILY_MINUTES)),
    pace: whole(1, 3),
    pinyin: z.nullable(z.boolean()),
  }),
);

const event = (type, fields) => z.object({ type: z.literal(type), id: idRule, at: time, day: dayRule, ...fields });

/** Everything that a device can upload. */
export const eventRule = z.discriminatedUnion('type', [
  event('attempt', {
    sessionId: idRule,
    source: z.enum(['lesson', 'review']),
    lessonId: z.nullable(idRule),
    characterId,
    step: z.enum(STEPS),
    skill: z.enum(SKILLS),
    correct: z.boolean(),
    score,
    durationMs: time,
    picked: note,
    reason: note,
    strokeIndex: z.nullish(whole(0, 63)),
  }),
  event('lessonStart', { lessonId: idRule, mode: z.enum(MODES) }),
  event('lessonFinish', {
    lessonId: idRule,
    characterIds: z.array(characterId).check(z.maxLength(12)),
    stepScores: z.object(Object.fromEntries(STEPS.map((step) => [step, z.nullable(score)]))),
  }),
  event('mode', { mode: z.enum(MODES) }),
  event('placement', {
    correctCount: z.nullable(whole(0, 20)),
    startLessonId: idRule,
    startLessonIds: z.partial(z.object({ themed: idRule, curriculum: idRule })),
  }),
  event('controls', { fields: controlFieldsRule }),
  event('unlock', { forceClosedAt: time }),
  event('grant', { seconds }),
  event('usage', {
    deviceId: idRule,
    daySeconds: seconds,
    sessionId: idRule,
    startedAt: time,
    sessionSeconds: seconds,
  }),
]);
