function appFonts() {
  const rules = [...document.querySelectorAll('style')].flatMap(({ sheet }) => [...sheet.cssRules]);
  const faces = rules.filter((rule) => rule instanceof CSSFontFaceRule).map(({ cssText }) => cssText);
  return Object.assign(document.createElement('style'), { textContent: faces.join('') });
}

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
  frame.contentDocument.head.append(appFonts());
  await Promise.allSettled([...frame.contentDocument.fonts].map((font) => font.load()));
  frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow.print();
}
