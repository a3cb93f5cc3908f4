import { expect } from '../acceptance/fixtures.js';
import { captureScreen } from './captureScreen.js';

/** Captures the screen once it shows `text`. */
export async function captureWithText(page, name, text, options) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, options);
}
