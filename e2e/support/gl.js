import { chromium } from '@playwright/test';
import { launchOptions } from '../../scripts/run/browser.js';

export const MOST_DRAW_CALLS = 60;

function installCounters() {
  const gl = WebGL2RenderingContext.prototype;
  const alive = { Buffer: new Set(), Program: new Set() };
  const contexts = new Set();
  let [frames, drawCalls] = [0, 0];

  function after(method, note) {
    const original = gl[method];
    gl[method] = function (...given) {
      const result = original.apply(this, given);
      contexts.add(this);
      note(result ?? given[0]);
      return result;
    };
  }

  after('clear', () => ([frames, drawCalls] = [frames + 1, 0]));
  for (const draw of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced'])
    after(draw, () => drawCalls++);
  for (const [kind, objects] of Object.entries(alive)) {
    after(`create${kind}`, (object) => objects.add(object));
    after(`delete${kind}`, (object) => objects.delete(object));
  }

  window.glUse = () => ({
    frames,
    drawCalls,
    buffers: alive.Buffer.size,
    programs: alive.Program.size,
    contexts: [...contexts].filter((context) => !context.isContextLost()).length,
  });
}

/** Call before the page loads. Returns a reader of the last frame's draw calls and of what WebGL still holds. */
export async function watchGl(page) {
  let threeLoaded = false;
  page.on('response', async (response) => {
    if (response.request().resourceType() !== 'script') return;
    const code = await response.text().catch(() => '');
    threeLoaded ||= code.includes('WebGLRenderer');
  });
  await page.addInitScript(installCounters);
  return async () => ({ ...(await page.evaluate(() => window.glUse())), threeLoaded });
}

/** For benches and sweeps, whose shared browser has no WebGL. */
export async function withGlPage(baseURL, work) {
  const browser = await chromium.launch(launchOptions({ gl: true }));
  try {
    return await work(
      await browser.newPage({ baseURL, viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' }),
    );
  } finally {
    await browser.close();
  }
}
