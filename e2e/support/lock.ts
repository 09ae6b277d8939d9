import type { Page } from '@playwright/test';

import { expect, tapButton } from './fixtures';

export async function enterPin(page: Page, pin: string) {
  await expect(page.getByLabel('0 digits entered')).toBeVisible();
  for (const digit of pin) await tapButton(page, digit);
}

export async function enterNewPin(page: Page, pin: string) {
  await expect(page.getByText('Set a PIN')).toBeVisible();
  await enterPin(page, pin);
  await tapButton(page, 'Continue');
  await enterPin(page, pin);
}

export async function chooseOption(page: Page, control: RegExp, option: RegExp) {
  await tapButton(page, control);
  await page.getByRole('radio', { name: option }).tap();
}

/** react-native-web derives the app state from the document's visibility. */
export function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
