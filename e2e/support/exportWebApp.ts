import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { prepareTestTemplates } from '../../dev/server/standIn';

const DEV_DIRECTORY = path.join(__dirname, '../../dev');

export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Builds the dev entry's minified web export. `SKIP_WEB_EXPORT=1` reuses the previous one. */
export default async function exportWebApp() {
  await prepareTestTemplates();
  if (process.env.SKIP_WEB_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', WEB_EXPORT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
