import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/run/browser.js';

const LONG = ['lessonKept.spec.js', 'monkey.spec.js', 'lesson.spec.js'];

// `npm run test:e2e` starts the emulators and the web export, and says where they are.
export default defineConfig({
  testDir: 'e2e',
  // The longest tests start first, so that no worker is left to finish alone.
  projects: [
    { name: 'long', testMatch: LONG },
    { name: 'short', testMatch: '*.spec.js', testIgnore: LONG },
  ],
  fullyParallel: true,
  // The tests mostly wait on animations, so they need less than a core each.
  workers: 4,
  timeout: 600_000,
  expect: { timeout: 90_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.ZIYA_URL,
    viewport: { width: 390, height: 844 },
    // Drawing idle animations in software doubles a test's time. The tests that are about motion ask for it.
    reducedMotion: 'reduce',
    locale: 'zh-CN',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions({ briefPages: true }),
  },
});
