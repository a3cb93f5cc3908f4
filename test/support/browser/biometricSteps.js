import { expect } from '@playwright/test';
import { ENROLLMENT_CAPTURE_COUNTS } from '@tich/domain/biometrics';
import { getButton, getVisibleText } from './pageSteps.js';

/** `source` is a value of the stand-in `captureSource`. */
export async function takePhoto(page, source = 'same') {
  await page.setStandIn('captureSource', source);
  await getButton(page, 'Take photo').click();
}

export async function giveConsent(page) {
  await page.getByRole('switch', { name: /^(I agree|Consent was given)/ }).click();
  await getButton(page, 'Continue').click();
}

export async function takeEnrollmentPhotos(page, modality) {
  const total = ENROLLMENT_CAPTURE_COUNTS[modality];
  for (let number = 1; number <= total; number++) {
    await expect(getVisibleText(page, `Photo ${number} of ${total}`)).toBeVisible();
    await takePhoto(page);
  }
}
