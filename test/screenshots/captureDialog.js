import { captureScreen } from './captureScreen.js';

/**
 * Captures the dialog that the locator `trigger` opens. A dialog keeps the language in which it was
 * opened, so it is opened once per language, and is left open in English.
 */
export async function captureDialog(page, name, trigger) {
  const triggerElement = await trigger.elementHandle();
  const dialog = page.getByRole('dialog');
  for (const language of ['vi', 'en']) {
    await page.changeLanguage(language);
    await triggerElement.click();
    await dialog.waitFor();
    await captureScreen(page, name, { languages: [language] });
    if (language === 'vi') await dialog.getByRole('button').last().click();
  }
}
