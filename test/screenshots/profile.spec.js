import { test } from '../acceptance/fixtures.js';
import { openProfileLink } from '../support/browser/accountSteps.js';
import { getButton, openTab } from '../support/browser/pageSteps.js';
import { registerOtherDevice } from '../support/registerOtherDevice.js';
import { captureDialog } from './captureDialog.js';
import { captureWithText } from './captureWithText.js';

test('Profile', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 1_249_995 });
  await registerOtherDevice(backend, user);
  await user.call('freezeWallet', { walletId: user.walletId });
  const page = await openApp(user);
  await openTab(page, 'Profile');
  await captureWithText(page, 'profile', 'Security', { height: 1480 });

  for (const [name, linkName, text] of [
    ['name', user.fullName, 'Full name'],
    ['change-pin', 'Change PIN', 'Choose a new PIN'],
    ['reset-pin', 'Forgot your PIN', 'A reset takes 24 hours'],
    ['devices', 'Signed-in devices', 'Galaxy S26'],
    ['freeze', 'Freeze a wallet', 'Freeze this wallet'],
    ['fees', 'Fees and limits', 'Each transaction'],
    ['privacy', 'Privacy notice', 'Your choices'],
  ]) {
    await openProfileLink(page, linkName);
    await captureWithText(page, name, text);
    await getButton(page, 'Back').click();
  }
});

test('deletion', async ({ backend, openApp }) => {
  const user = await backend.createUser({ balance: 1_249_995 });
  await backend.fundWallet((await user.call('createWallet', { kind: 'business' })).id, 640);
  const page = await openApp(user);
  await openProfileLink(page, 'Delete account');
  await captureWithText(page, 'deletion', 'To do first');
  await captureDialog(page, 'deletion-question', getButton(page, 'Request deletion'));

  await user.sendRequest('requestDeletion', {});
  await backend.call('requestPinReset', {}, await backend.verifyPhone(user.phone));
  await page.reload();
  await captureWithText(page, 'home-notices', 'Cancel reset');
});
