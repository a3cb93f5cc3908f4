import path from 'node:path';
import { expect, test } from '@playwright/test';
import { ROOT_DIRECTORY } from '../../dev/stack/stack.js';
import { VIEWPORTS } from '../support/browser/appPage.js';
import { listAccessibilityProblems } from '../support/browser/pageProblems.js';
import { withFontScale } from './withFontScale.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const LAYOUT_DELAY_MS = 150;
const LARGE_FONT_SCALE = 1.3;
const HIDDEN_TOAST_STYLE = '[data-testid="toast"] { display: none }';

/** Saves the page as build/screenshots/<spec>/<baseName>.png. */
export async function saveScreenshot(page, baseName, style) {
  const specName = path.basename(test.info().file, '.spec.js');
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, specName, `${baseName}.png`), style });
}

/**
 * Saves the current screen at both widths in each of `languages`, as <name>.<language>-<width>,
 * then the last of these with large text, and checks its accessibility. `height` makes the phone
 * tall enough for a long screen.
 */
export async function captureScreen(page, name, { languages = ['en', 'vi'], height } = {}) {
  const initialViewport = page.viewportSize();
  const initialLanguage = await page.getLanguage();
  // The specs raise toasts in English, and a toast keeps its text, so Vietnamese images omit it.
  const saveVariant = (language, suffix) =>
    saveScreenshot(
      page,
      `${name}.${language}-${suffix}`,
      language === 'en' ? undefined : HIDDEN_TOAST_STYLE,
    );

  for (const language of languages) {
    await page.changeLanguage(language);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize({ ...viewport, height: height ?? viewport.height });
      await saveVariant(language, viewport.width);
    }
  }
  await withFontScale(page, LARGE_FONT_SCALE, () =>
    saveVariant(languages.at(-1), `${VIEWPORTS.at(-1).width}-large-text`),
  );

  await page.changeLanguage(initialLanguage);
  await page.setViewportSize(initialViewport);
  expect.soft(await listAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
}
