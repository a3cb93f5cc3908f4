import { expect } from '@playwright/test';

export async function openStatements(page) {
  await page.getByRole('tab', { name: 'Statements' }).click();
  await expect(page.getByRole('heading', { name: 'Statements' })).toBeVisible();
}

export function locateStatementRows(page) {
  return page.getByRole('button', { name: / · .*₫$/ });
}

export async function chooseFilter(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function choosePeriod(page, presetName) {
  await page.getByRole('button', { name: 'Date range:' }).click();
  await page.getByRole('dialog').getByText(presetName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function readOfflineCopy(page) {
  return page.evaluate(() => localStorage.getItem('queryCache') ?? '');
}

/** Waits until the offline copy holds `expectedText`, then restarts without a connection. */
export async function restartOffline(page, expectedText) {
  await expect.poll(() => readOfflineCopy(page)).toContain(expectedText);
  await page.setOffline(true);
  await page.reload();
}

export async function expectTotals(page, moneyIn, moneyOut) {
  await expect(page.getByRole('group', { name: `Money in: ${moneyIn} ₫` })).toBeVisible();
  await expect(page.getByRole('group', { name: `Money out: ${moneyOut} ₫` })).toBeVisible();
}
