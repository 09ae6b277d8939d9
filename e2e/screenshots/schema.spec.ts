import type { Page } from '@playwright/test';

import { buildSchemaBatches } from '../../test/schemaShapes';
import { captureScreen } from '../support/captureScreen';
import { getCard, searchDiagram, tapCard, waitForCamera } from '../support/diagram';
import { expect, getVisibleText, PROJECT_REFS, tapButton, test } from '../support/fixtures';

async function zoom(page: Page, buttonLabel: string, tapCount = 1) {
  for (let index = 0; index < tapCount; index += 1) {
    await tapButton(page, buttonLabel);
    await waitForCamera(page);
  }
}

test('schema view of the shop', async ({ page, openApp }) => {
  await openApp('schema');
  await expect(getCard(page, 'products')).toBeVisible();
  await captureScreen(page, 'schema');
  await zoom(page, 'Fit to screen');
  await captureScreen(page, 'schema-fit');
  await searchDiagram(page, 'orders');
  await captureScreen(page, 'schema-selected');
  await tapButton(page, /^orders/);
  await captureScreen(page, 'schema-table-details');
  await tapButton(page, 'Close');
  await tapButton(page, 'Focus');
  await expect(page.getByTestId('card-products')).toHaveCount(0);
  await captureScreen(page, 'schema-focus');
  await tapButton(page, 'Show all');
  await tapCard(page, 'orders');
  await zoom(page, 'Zoom in', 2);
  await captureScreen(page, 'schema-zoomed-in');
  await tapButton(page, 'List relations');
  await captureScreen(page, 'schema-relations');
  await tapButton(page, 'Close');
  await tapButton(page, 'Search');
  await page.getByLabel('Search tables and columns').fill('pr');
  await captureScreen(page, 'schema-search');
  await tapButton(page, /^price products/);
  await captureScreen(page, 'schema-column-match');
});

test('schema view of 500 tables', async ({ page, openApp, executeSql }) => {
  for (const batch of buildSchemaBatches('erp', 'hubs', 500)) await executeSql(batch);
  await openApp('schema?schemaName=erp');
  await expect(getVisibleText(page, /500 tables/)).toBeVisible();
  await captureScreen(page, 'schema-500-columns');
  await zoom(page, 'Zoom out', 2);
  await captureScreen(page, 'schema-500-names');
  await zoom(page, 'Fit to screen');
  await captureScreen(page, 'schema-500-overview');
});

test('schema view of unusual keys', async ({ page, openApp, executeSql }) => {
  await executeSql(`
    create schema freight;
    create table freight.ports (country text, code text, name text not null, primary key (country, code));
    create table freight.crew (id int8 primary key, manager_id int8 references freight.crew, voyage_id int8);
    create table freight.voyages (
      id int8 primary key, captain_id int8 unique references freight.crew,
      from_code text, from_country text, to_code text, to_country text,
      foreign key (from_country, from_code) references freight.ports,
      foreign key (to_country, to_code) references freight.ports
    );
    alter table freight.crew add foreign key (voyage_id) references freight.voyages;
    create table freight."Ship Log of an unusually long name" (
      user_id uuid primary key references auth.users, "航海日誌の本文と備考と署名" text, a_column_with_a_very_long_name timestamptz
    )`);
  await openApp('schema?schemaName=freight');
  await expect(getCard(page, 'voyages')).toBeVisible();
  await captureScreen(page, 'schema-keys');
});

test('schema view states', async ({ page, openApp, standIn }) => {
  await openApp('schema', { projectRef: PROJECT_REFS.sandbox });
  await expect(page.getByText('Nothing to draw yet')).toBeVisible();
  await captureScreen(page, 'schema-empty');

  standIn.addFault({ path: '/database/query', effect: 'server_error' });
  await page.reload();
  await expect(getVisibleText(page, 'The platform had a problem')).toBeVisible();
  await captureScreen(page, 'schema-error');

  standIn.clearFaults();
  standIn.addFault({ path: '/database/query', effect: 'hang' });
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'schema-loading');
});
