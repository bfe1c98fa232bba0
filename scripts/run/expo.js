import { once } from 'node:events';
import { createServer } from 'node:http';
import { announce, findOnPath, inProject, onExit, run } from './commands.js';
import { emulatorSettings } from './emulators.js';

export const EXPO = ['node', 'node_modules/expo/bin/cli'];
export const WITHOUT_EXPO_SERVICES = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const exportApp = (folder, platforms, env, { inSpareTime } = {}) =>
  run(
    [
      ...(inSpareTime && findOnPath('nice') ? ['nice', '-n', '19'] : []),
      ...[...EXPO, 'export', '--output-dir', folder],
      ...platforms.flatMap((platform) => ['--platform', platform]),
      // Hermes ships no compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ],
    // Its standard output is a list of every asset.
    { env: { ...WITHOUT_EXPO_SERVICES, ...env }, stdio: ['ignore', 'ignore', 'inherit'] },
  );

export const RELEASE_FOLDER = 'dist/release';

/** A release as it would ship, for a made-up project that nothing ever calls. */
export function exportRelease(platforms, options) {
  announce(`Exporting a release for ${platforms.join(', ')}`);
  const settings = {
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'release-check',
  };
  return exportApp(RELEASE_FOLDER, platforms, settings, options);
}

/** Exports the web app with the test stages, serves it until the script ends, and returns its address. */
export async function serveTestBuild(ports) {
  announce('Exporting the web app');
  const folder = `dist/web-${ports.web}`;
  await exportApp(folder, ['web'], { ...emulatorSettings(ports), ZIYA_STAGES: '1' });
  const { default: sirv } = await import('sirv');
  const server = createServer(sirv(inProject(folder), { maxAge: 3600 })).listen(ports.web, '127.0.0.1');
  onExit(() => server.close());
  await once(server, 'listening');
  return `http://127.0.0.1:${ports.web}`;
}
