/** For `test.beforeEach`: a browser that refuses to keep media, which spares it fetching the 900 files for offline use. */
export const withoutDownloads = ({ context }) =>
  context.addInitScript(() => {
    if (isSecureContext) caches.open = () => Promise.reject(new DOMException('Refused', 'SecurityError'));
  });
