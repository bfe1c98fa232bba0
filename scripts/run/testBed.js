import { installBrowser } from './browser.js';
import { emulatorAddresses, requireJava, startEmulators } from './emulators.js';
import { serveTestBuild } from './expo.js';
import { freePorts, TEST_SHIFT } from './ports.js';

/** A browser, empty emulators and the web export. The environment then says where they are. */
export async function openTestBed() {
  requireJava();
  const ports = await freePorts(TEST_SHIFT);
  const [baseUrl] = await Promise.all([serveTestBuild(ports), startEmulators(ports), installBrowser()]);
  Object.assign(process.env, emulatorAddresses(ports), { ZIYA_URL: baseUrl });
  return baseUrl;
}
