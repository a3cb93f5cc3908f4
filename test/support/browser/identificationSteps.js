import { getButton, getRow } from './pageSteps.js';
import { getConfirmButton, scanCode } from './paymentSteps.js';

export const getTile = (page, name) => page.getByRole('group', { name, exact: true });

/** Goes from Home to a tab of one of the administrator's points. */
export async function openPoint(page, pointName, tabName = 'Today') {
  await getRow(page, 'Identification points').click();
  await getRow(page, pointName).click();
  await getButton(page, tabName).click();
}

/** Decodes the QR code that the page shows, from its pixels. */
export async function readDisplayedCode(page) {
  const png = await page.getByRole('img', { name: /^QR code of/ }).screenshot();
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const [code] = await new window.BarcodeDetector().detect(image);
      return code.rawValue;
    },
    [...png],
  );
}

export async function scanAndConfirm(page, payload) {
  await scanCode(page, payload);
  await getConfirmButton(page).click();
}

export async function chooseRosterFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
