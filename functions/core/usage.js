const UNUSED_DAY = { deviceSeconds: {}, grantedSeconds: 0, minutesUsed: 0 };
const sum = (counters) => Object.values(counters).reduce((total, seconds) => total + seconds, 0);

export const secondsUsed = (usageDay = UNUSED_DAY) => sum(usageDay.deviceSeconds);

/** Any use at all shows as a minute, so that a short visit never reads as none. */
export const minutesShown = (seconds = 0) => (seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0);

/** Each device reports its own running total, so a repeated or late report changes nothing. */
export function addUsage(usageDay = UNUSED_DAY, { deviceId, daySeconds }) {
  const deviceSeconds = {
    ...usageDay.deviceSeconds,
    [deviceId]: Math.max(usageDay.deviceSeconds[deviceId] ?? 0, daySeconds),
  };
  return { ...usageDay, deviceSeconds, minutesUsed: Math.floor(sum(deviceSeconds) / 60) };
}

export const addGrant = (usageDay = UNUSED_DAY, { seconds }) => ({
  ...usageDay,
  grantedSeconds: usageDay.grantedSeconds + seconds,
});

/** Null without a limit; negative when the limit was lowered or two devices overran it. */
export function secondsLeft({ dailyMinutes }, usageDay = UNUSED_DAY) {
  return dailyMinutes === null ? null : dailyMinutes * 60 + usageDay.grantedSeconds - secondsUsed(usageDay);
}

export function restLock(controls, usageDay) {
  if (controls.forceClosedAt !== null) return 'forced';
  return (secondsLeft(controls, usageDay) ?? Infinity) <= 0 ? 'time' : null;
}
