import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_ROOT, runCommand } from '../scripts/command';
import { checkDatabaseServer } from './server/database/devDatabases';
import { restoreProjects, saveProjects } from './server/savedProjects';
import { PROJECT_REFS } from './server/seed/projectRefs';
import { startStandIn } from './server/standIn';

const STAND_IN_PORT = process.env.STAND_IN_PORT ?? '54400';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';

/** Resolves when Expo exits. */
async function runExpo(isLan: boolean, environment: Record<string, string>): Promise<void> {
  const expoArguments = ['start', 'dev', '--port', PREVIEW_PORT, isLan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: PROJECT_ROOT,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  process.exitCode = exitCode ?? 0;
}

async function runWithStandIn(isLan: boolean): Promise<void> {
  await checkDatabaseServer();
  const standIn = await startStandIn({ mode: 'dev', port: Number(STAND_IN_PORT), isLan });
  restoreProjects(standIn.state);
  try {
    // The first query seeds the database, so a failure in the seed is reported here and not inside the app.
    await standIn.executeSql(PROJECT_REFS.storefront, 'select 1');
    console.log(`
  Preview   http://localhost:${PREVIEW_PORT}
  Token     ${standIn.token}
  Stand-in  ${standIn.url}${isLan ? ' (also open to the local network)' : ''}
`);
    await runExpo(isLan, { EXPO_PUBLIC_STAND_IN_PORT: STAND_IN_PORT });
  } finally {
    await standIn.close();
    saveProjects(standIn.state);
  }
}

runCommand(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, live: { type: 'boolean' } } });
  if (values.live) await runExpo(true, { EXPO_PUBLIC_PLATFORM: 'live' });
  else await runWithStandIn(values.lan ?? false);
});
