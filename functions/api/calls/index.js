// Each export is served as POST /<name>. A call is `{ body: its zod rule, perMinute, run({ uid, body, now }) }`.
export { createChild } from './createChild.js';
export { createLinkCode } from './createLinkCode.js';
export { deleteAccount } from './deleteAccount.js';
export { deleteChild } from './deleteChild.js';
export { exportFamily } from './exportFamily.js';
export { exportRecords } from './exportRecords.js';
export { family } from './family.js';
export { guardians } from './guardians.js';
export { poll } from './poll.js';
export { redeemPurchase } from './redeemPurchase.js';
export { refreshMembership } from './refreshMembership.js';
export { report } from './report.js';
export { saveParent } from './saveParent.js';
export { savePushToken } from './savePushToken.js';
export { sync } from './sync.js';
export { unlinkGuardian } from './unlinkGuardian.js';
export { updateChild } from './updateChild.js';
