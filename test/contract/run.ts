import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RecordedExchange } from '../../dev/server/middleware/contractRecording';
import { assertNoProblems, PROJECT_ROOT, runCommand } from '../../scripts/command';
import { createExchangeValidator } from './exchangeValidator';
import { parseOpenApiDocument } from './openApi';

function readExchanges(directory: string): RecordedExchange[] {
  const lines = readdirSync(directory).flatMap((file) => readFileSync(path.join(directory, file), 'utf8').split('\n'));
  return [...new Set(lines)].filter(Boolean).map((line) => JSON.parse(line));
}

function recordScreenTests(): RecordedExchange[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'rowdeck-contract-'));
  try {
    execFileSync(process.execPath, [require.resolve('jest/bin/jest'), '--selectProjects', 'ios'], {
      cwd: PROJECT_ROOT,
      env: { ...process.env, CONTRACT_RECORDING_DIRECTORY: directory },
      stdio: 'inherit',
    });
    return readExchanges(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

runCommand(() => {
  const [documentPath, recordingDirectory] = process.argv.slice(2);
  if (!documentPath) throw new Error('Usage: npm run test:contract -- <OpenAPI document> [<recording directory>]');

  const validateExchange = createExchangeValidator(parseOpenApiDocument(readFileSync(documentPath, 'utf8')));
  const exchanges = recordingDirectory ? readExchanges(recordingDirectory) : recordScreenTests();
  if (exchanges.length === 0) throw new Error('The recording holds no Management API request.');

  const reports = exchanges.map(validateExchange);
  const operationLabels = [...new Set(reports.map(({ operationLabel }) => operationLabel))].sort();
  console.log([`Checked ${exchanges.length} exchanges with these operations:`, ...operationLabels].join('\n  '));

  const problems = reports.flatMap((report) => report.problems.map((problem) => `${report.operationLabel} ${problem}`));
  assertNoProblems('Contract violations', [...new Set(problems)].sort());
});
