import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { assertNoProblems, executeExpo, PROJECT_ROOT, runCommand } from './command';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const BUDGET_BYTES = { bytecode: 7_500_000, assets: 4_000_000 };
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__\/|\/node_modules\/expo-dev-/;
const TELEMETRY_SOURCE =
  /\/node_modules\/[^/]*(sentry|firebase|amplitude|segment|mixpanel|posthog|bugsnag|datadog|telemetry|analytics|netinfo|expo-(updates|insights|observe))/;
/** The stand-in's token as a string literal, or anything shaped like a real access token or secret key. */
const TOKEN_PATTERN = /(['"`])(Bearer )?good\1|sbp_\w{40,}|sb_secret_[\w-]{20,}/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

function getOutputSize(relativePaths: string[]): number {
  return [...new Set(relativePaths)].reduce(
    (total, file) => total + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function findTokenProblems(): string[] {
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .filter((file) => TOKEN_PATTERN.test(readFileSync(path.join(sourceDirectory, file), 'utf8')))
    .map((file) => `src/${file} contains a token`);
}

function findSourceProblems(platform: Platform, bundlePath: string): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Guards DEVELOPMENT_SOURCE against a change in how the source map spells paths.
  if (!sources.includes('/index.ts')) return [`${platform}: the source map does not list /index.ts`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source) || TELEMETRY_SOURCE.test(source))
    .map((source) => `${platform}: bundles ${source}`);
}

function checkSize(platform: Platform, kind: keyof typeof BUDGET_BYTES, relativePaths: string[]): string[] {
  const size = getOutputSize(relativePaths);
  const summary = `${platform} ${kind}: ${formatMegabytes(size)} (budget ${formatMegabytes(BUDGET_BYTES[kind])})`;
  console.log(summary);
  return size > BUDGET_BYTES[kind] ? [summary] : [];
}

runCommand(() => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Without --source-maps the bytecode embeds debug information, which the budget does not allow for.
  executeExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], PROJECT_ROOT);

  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  const bundleProblems = PLATFORMS.flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const assetPaths = assets.map((asset) => asset.path);
    return [
      ...findSourceProblems(platform, bundle),
      ...checkSize(platform, 'bytecode', [bundle]),
      ...checkSize(platform, 'assets', assetPaths),
    ];
  });
  assertNoProblems('The production build is not releasable', [...findTokenProblems(), ...bundleProblems]);
});
