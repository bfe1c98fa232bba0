export const isMember = (entitlements, now) =>
  entitlements.some(({ active, expiresAt }) => active && (expiresAt === null || expiresAt > now));
