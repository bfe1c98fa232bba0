import { existsSync, readFileSync } from 'node:fs';
import { accountFrom, LOCAL_ACCOUNT, WECHAT_SECRETS } from './account.js';
import { fromXml, isSigned, seal, toXml, unseal } from './envelope.js';

const VECTORS = '../shared/reference/wechat-vectors.json';

(existsSync(VECTORS) ? describe : describe.skip)("WeChat's published examples", () => {
  function vector(name) {
    const example = JSON.parse(readFileSync(VECTORS, 'utf8'))[name];
    return {
      ...example,
      aesKey: example.key,
      now: example.timestamp * 1000,
      random: Buffer.from(example.random ?? ''),
    };
  }

  test.each(['urlVerify', 'plainPost'])('the signature of %s verifies, and no other does', (name) => {
    const example = vector(name);
    expect(isSigned(example, example, example.now)).toBe(true);
    expect(isSigned(example, { ...example, nonce: '1' }, example.now)).toBe(false);
  });

  test('a safe-mode post verifies and opens', () => {
    const post = vector('safePost');
    expect(isSigned(post, { ...post, signature: post.msgSignature, encrypted: post.encrypt }, post.now)).toBe(true);
    expect(unseal(post, post.encrypt)).toBe(post.plaintext);
  });

  test('replies are sealed and signed to the byte', () => {
    const [reply, chinese] = [vector('reply'), vector('chinese')];
    expect(seal(reply, reply.plaintext, reply)).toMatchObject({
      Encrypt: reply.encrypt,
      MsgSignature: reply.msgSignature,
    });
    expect(seal(chinese, chinese.plaintext, chinese).Encrypt).toBe(chinese.encrypt);
  });
});

test('XML keeps markup as text and a 64-bit id whole', () => {
  const fields = { Content: ']]><b>&amp;</Content>', MsgId: '18446744073709551615' };
  expect(fromXml(toXml(fields))).toEqual(fields);
  expect(fromXml(`<xml><MsgId>${fields.MsgId}</MsgId></xml>`).MsgId).toBe(fields.MsgId);
});

test('a deployment has no account while any secret is unset, and never falls back to the local one', () => {
  const env = { WECHAT_APP_ID: 'wx1', WECHAT_TOKEN: 'token\n', WECHAT_AES_KEY: 'k'.repeat(43) };
  expect(accountFrom(env)).toEqual({ appId: 'wx1', token: 'token', aesKey: env.WECHAT_AES_KEY });
  for (const name of WECHAT_SECRETS) expect(accountFrom({ ...env, [name]: undefined })).toBeNull();
  expect(accountFrom({ FUNCTIONS_EMULATOR: 'true' })).toBe(LOCAL_ACCOUNT);
});
