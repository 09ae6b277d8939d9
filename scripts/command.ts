import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's services and from opening a browser. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...process.env };

export function executeExpo(expoArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: workingDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs a command's main function; a failure prints its message without a stack trace and sets exit code 1. */
export function runCommand(main: () => void | Promise<void>): void {
  Promise.resolve()
    .then(main)
    .catch((error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
}

export function assertNoProblems(heading: string, problems: string[]): void {
  if (problems.length > 0) throw new Error([`${heading}:`, ...problems].join('\n  '));
}
