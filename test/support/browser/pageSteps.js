// The locators and steps that every feature's browser tests share.
import { readFile } from 'node:fs/promises';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getDialog = (page, name) => page.getByRole('dialog', { name });

/** A row of a list, by any part of its text. */
export const getRow = (scope, name) => scope.getByRole('button', { name });

export const getRowByTitle = (scope, title) => getRow(scope, new RegExp(`^${title}`));

/** The screens below the top one stay in the page, so a text is looked for only where it shows. */
export const getVisibleText = (scope, text, { exact = true } = {}) =>
  scope.getByText(text, { exact }).filter({ visible: true });

export const getTextContaining = (scope, text) => getVisibleText(scope, text, { exact: false });

/** The DetailRow that has `label`. Its text is the label followed by the value. */
export const getDetailRow = (page, label) => getVisibleText(page, label).locator('..');

export const pressButton = (scope, name) => getButton(scope, name).click();

export const fillField = (scope, name, text) => getTextbox(scope, name).fill(text);

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Presses a button, and returns the `fileName` and `bytes` of the file that it shares. */
export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function downloadText(page, buttonName) {
  return (await downloadFile(page, buttonName)).bytes.toString();
}
