import { test as base, expect, type Page } from '@playwright/test';

import { PROJECT_REFS } from '../../dev/server/seed/projectRefs';
import { startStandIn, type StandIn } from '../../dev/server/standIn';
import { serveWebApp } from './serveWebApp';

export { expect, PROJECT_REFS };

interface OpenOptions {
  isPro?: boolean;
  projectRef?: string;
}

interface TestFixtures {
  standIn: StandIn;
  /** Enters the token and opens `path` in the seeded shop, or stays on Projects without a `path`. */
  openApp: (path?: string, options?: OpenOptions) => Promise<void>;
  /** Runs SQL in the seeded shop, bypassing the app. */
  executeSql: (sql: string, parameters?: string[]) => ReturnType<StandIn['executeSql']>;
}

export const test = base.extend<TestFixtures, { webAppUrl: string }>({
  webAppUrl: [
    async ({}, provide) => {
      const server = await serveWebApp();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ webAppUrl }, provide) => provide(webAppUrl),
  standIn: async ({}, provide) => {
    const standIn = await startStandIn();
    await provide(standIn);
    await standIn.close();
  },
  executeSql: ({ standIn }, provide) =>
    provide((sql, parameters) => standIn.executeSql(PROJECT_REFS.storefront, sql, parameters)),
  page: async ({ page, standIn, webAppUrl }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // Chromium logs every 4xx and 5xx response as an error.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        problems.push(message.text());
    });
    await page.route(
      ({ origin, protocol }) => protocol.startsWith('http') && origin !== webAppUrl && origin !== standIn.url,
      (route) => {
        problems.push(`Request to an outside host: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.addInitScript((url) => Object.assign(globalThis, { rowdeckStandInUrl: url }), standIn.url);
    await provide(page);
    expect(problems).toEqual([]);
  },
  openApp: ({ page, standIn }, provide) =>
    provide(async (path, { isPro = false, projectRef = PROJECT_REFS.storefront } = {}) => {
      if (isPro) await page.addInitScript(() => localStorage.setItem('secure.fake-billing.isPro', 'true'));
      await page.goto('/');
      await page.getByLabel('Personal access token').fill(standIn.token);
      await tapButton(page, 'Connect');
      await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
      if (path !== undefined) await page.goto(`/projects/${projectRef}/${path}`);
    }),
});

/** A string must equal the button's whole accessible name; use a pattern for list rows. */
export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Screens below the top of the stack stay in the document, so text is looked up among visible elements. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function confirmAction(page: Page, actionLabel: string) {
  await page.getByLabel('Type to confirm').fill('confirm');
  await page.getByRole('dialog').getByRole('button', { name: actionLabel, exact: true }).tap();
}
