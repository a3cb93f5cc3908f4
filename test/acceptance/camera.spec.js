import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import QRCode from 'qrcode';
import { createLaunchOptions } from '../support/browser/chromium.js';
import { getButton, getHeading, openTab } from '../support/browser/pageSteps.js';
import { getAmountField } from '../support/browser/paymentSteps.js';
import { createDynamicCode } from '../support/createDynamicCode.js';
import { expect, test } from './fixtures.js';

const VIDEO_PATH = path.join(tmpdir(), `tich-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [640, 480];
const MODULE_SIZE = 7;

/** Returns a one-frame YUV 4:2:0 video of the QR code of `payload`. */
function createCodeVideo(payload) {
  const { modules } = QRCode.create(payload);
  const codeSize = modules.size * MODULE_SIZE;
  const origin = Math.floor((HEIGHT - codeSize) / 2) * WIDTH + Math.floor((WIDTH - codeSize) / 2);
  const luma = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < codeSize; y += 1) {
    for (let x = 0; x < codeSize; x += 1) {
      if (modules.get(Math.floor(y / MODULE_SIZE), Math.floor(x / MODULE_SIZE)))
        luma[origin + y * WIDTH + x] = 16;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]);
}

// Chromium's own capture device plays the file, so no stand-in lies between it and the scanner.
test.use({
  launchOptions: createLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});
test.afterAll(() => rm(VIDEO_PATH, { force: true }));

test('acceptance check 3: the amount of a dynamic code, read by the camera, is read-only', async ({
  backend,
  openApp,
}) => {
  const [payer, { point }] = await Promise.all([
    backend.createUser({ balance: 100_000 }),
    backend.createMerchant(),
  ]);
  await writeFile(VIDEO_PATH, createCodeVideo(createDynamicCode(point, { amount: 20_000 })));
  const page = await openApp(payer, { standIns: { camera: 'webcam' }, permissions: ['camera'] });
  await openTab(page, 'Scan');

  await expect(getAmountField(page)).toHaveValue('20,000');
  await expect(getAmountField(page)).not.toBeEditable();

  await getButton(page, 'Confirm 20,002 ₫').click();
  await expect(getHeading(page, 'Paid')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(79_998);
});
