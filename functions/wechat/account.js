export const WECHAT_SECRETS = ['WECHAT_APP_ID', 'WECHAT_TOKEN', 'WECHAT_AES_KEY'];

/** Public values that only the emulator accepts, so that `npm run wechat` needs no set-up. */
export const LOCAL_ACCOUNT = {
  appId: 'wxziyalocal',
  token: 'ziyaLocalToken',
  aesKey: 'ziyaLocalKeyThatOnlyTheEmulatorAccepts00000',
};

/** The official account's `{ appId, token, aesKey }`, or null while any of them is unset or malformed. */
export function accountFrom(env) {
  if (env.FUNCTIONS_EMULATOR === 'true') return LOCAL_ACCOUNT;
  const [appId, token, aesKey] = WECHAT_SECRETS.map((name) => env[name]?.trim());
  return appId && token && aesKey?.length === 43 ? { appId, token, aesKey } : null;
}
