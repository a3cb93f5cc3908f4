import path from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { VIEWPORTS } from '../support/browser/appPage.js';
import { listAccessibilityProblems } from '../support/browser/pageProblems.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const LAYOUT_DELAY_MS = 150;

/**
 * Saves the current screen at both widths in each of `languages`, as
 * build/screenshots/<spec>/<name>.<language>-<width>.png, and checks its accessibility. `height`
 * makes the phone tall enough for a long screen.
 */
export async function captureScreen(page, name, { languages = ['vi', 'en'], height } = {}) {
  const specName = path.basename(test.info().file, '.spec.js');
  const initialViewport = page.viewportSize();
  const initialLanguage = await page.getLanguage();

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize({ ...viewport, height: height ?? viewport.height });
    for (const language of languages) {
      await page.changeLanguage(language);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}.${language}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, specName, fileName) });
    }
  }

  await page.changeLanguage(initialLanguage);
  await page.setViewportSize(initialViewport);
  expect.soft(await listAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
}
