import { expect } from '../acceptance/fixtures.js';
import { getTextContaining } from '../support/browser/pageSteps.js';
import { captureScreen } from './captureScreen.js';

/** Captures the screen once it shows `text`. */
export async function captureWithText(page, name, text, options) {
  await expect(getTextContaining(page, text).first()).toBeVisible();
  await captureScreen(page, name, options);
}
