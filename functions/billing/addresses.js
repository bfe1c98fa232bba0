export const ADDRESSES = {
  appStore: 'https://api.storekit.apple.com',
  appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
  play: 'https://androidpublisher.googleapis.com',
  playSignIn: 'https://oauth2.googleapis.com/token',
};
