import { openProfileLink } from '../support/browser/accountSteps.js';
import { pressButton } from '../support/browser/pageSteps.js';
import { createShop } from '../support/merchantFixtures.js';
import { approveMerchant, createCardHolder } from '../support/tillFixtures.js';
import { expect, test } from './fixtures.js';

test('a holder sees the merchant that they approved, and removes it', async ({
  backend,
  openApp,
}) => {
  const holder = await createCardHolder(backend);
  await approveMerchant(await createShop(backend), holder);
  const phone = await openApp(holder);
  await openProfileLink(phone, 'Card & biometrics');
  await pressButton(phone, /^Approved stores/);
  await pressButton(phone, 'Remove Cà phê Góc Phố');
  await pressButton(phone, 'Remove');
  await expect(phone.getByText('No approved stores')).toBeVisible();
});
