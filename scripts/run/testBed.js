import { installBrowser } from './browser.js';
import { emulatorAddresses, requireJava, startEmulators } from './emulators.js';
import { serveTestBuild } from './expo.js';
import { freePorts, TEST_SHIFT } from './ports.js';

/** Refuses a machine that cannot hold the test bed, and otherwise gives its ports. */
export function requireRoomForTestBed() {
  requireJava();
  return freePorts(TEST_SHIFT);
}

/** A browser, empty emulators and the web export. The environment then says where they are. */
export async function openTestBed() {
  const ports = await requireRoomForTestBed();
  const [baseUrl] = await Promise.all([serveTestBuild(ports), startEmulators(ports), installBrowser()]);
  Object.assign(process.env, emulatorAddresses(ports), { ZIYA_URL: baseUrl });
  return baseUrl;
}
