/** In a browser expo-print prints the app itself, so the page goes into a frame of its own. */
export async function printPage(html) {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    sandbox: 'allow-same-origin allow-modals',
    style: 'position: fixed; visibility: hidden',
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
