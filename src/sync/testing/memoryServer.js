import { memoryRecords } from '../../../functions/core/testing/memoryRecords.js';

const refusal = (status, code) => ({ status, data: { error: { code } } });

/** The calls that sync makes, over the server's own upload logic. mum has duoduo and doudou; neighbour has lele. */
export function memoryServer() {
  const records = {
    duoduo: memoryRecords(),
    doudou: memoryRecords({ id: 'doudou', nickname: '豆豆' }),
    lele: memoryRecords({ id: 'lele', nickname: '乐乐', parentId: 'neighbour' }),
  };
  const server = {
    records,
    entitlements: [],
    pushTokens: [],
    buyers: [],
    now: () => Date.now(),
    authenticate: async (_action, email) => ({ email, uid: email.split('@')[0], token: email.split('@')[0] }),
    async post(name, { childId, events, since, zone, token, productId }, uid) {
      if (!uid || uid === 'expired') return refusal(401, 'unauthenticated');
      if (childId && records[childId]?.child.parentId !== uid) return refusal(410, 'childDeleted');
      const children = Object.values(records)
        .map(({ child }) => child)
        .filter(({ parentId }) => parentId === uid);
      const account = {
        parent: { consentedAt: 1, speech: 'device', messagingLinked: false },
        entitlements: server.entitlements,
      };
      const calls = {
        family: () => ({ ...account, children }),
        poll: () => ({ ...account, childIds: children.map(({ id }) => id), child: records[childId].child }),
        redeemPurchase() {
          server.buyers.push(uid);
          server.entitlements = [{ productId, active: true, expiresAt: null }];
          return { state: 'active', entitlements: server.entitlements };
        },
        savePushToken: () => void server.pushTokens.push(token),
        sync: () => records[childId].upload(events, since, server.now(), zone),
      };
      return { status: 200, data: JSON.parse(JSON.stringify({ ...(await calls[name]()), serverTime: server.now() })) };
    },
    changeControls(childId, fields) {
      const { child } = records[childId];
      records[childId].child = { ...child, controls: { ...child.controls, ...fields }, revision: child.revision + 1 };
    },
  };
  return server;
}
