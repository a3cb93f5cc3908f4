import { linkBankAccount } from '../../dev/client/linkBankAccount.js';
import { createBankPayee } from '../support/bankFixtures.js';
import { expect, test } from './fixtures.js';

async function shareImage(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  const imagePath = test.info().outputPath('receive.png');
  await (await download).saveAs(imagePath);
  return imagePath;
}

async function scanImage(page, imagePath) {
  await page.getByRole('tab', { name: 'Scan' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Photo' }).click();
  await (await fileChooser).setFiles(imagePath);
}

test('another user pays a shared Receive image at the transfer fee', async ({
  backend,
  openApp,
}) => {
  const payee = await backend.createUser({ fullName: 'Hoàng Thu Hà' });
  const payer = await backend.createUser({ balance: 500_000 });
  const payeePage = await openApp(payee);
  await payeePage.getByRole('button', { name: 'Receive', exact: true }).first().click();
  await payeePage.getByRole('button', { name: 'Set amount' }).click();
  await payeePage.getByRole('textbox', { name: 'Amount' }).fill('150000');
  await payeePage.getByRole('textbox', { name: 'Note' }).fill('Tiền ăn tối');
  await payeePage.getByRole('button', { name: 'Update the code' }).click();
  const imagePath = await shareImage(payeePage);

  const payerPage = await openApp(payer);
  await scanImage(payerPage, imagePath);
  await expect(payerPage.getByText('Hoàng Thu Hà')).toBeVisible();
  await expect(payerPage.getByText('Transfer fee (0.03%)')).toBeVisible();
  await expect(payerPage.getByRole('textbox', { name: 'Note' })).toHaveValue('Tien an toi');
  await payerPage.getByRole('button', { name: /^Confirm 150,045/ }).click();

  await expect(payerPage.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await expect(payeePage.getByText('Received 150,000 ₫ from Nguyễn Văn An')).toBeVisible();
  expect(await backend.getBalance(payer.walletId)).toBe(349_955);
  expect(await backend.getBalance(payee.walletId)).toBe(150_000);
});

test("the image of a linked account's code pays that account", async ({ backend, openApp }) => {
  const payee = await backend.createUser({ fullName: 'Hoàng Thu Hà' });
  const { accountNumber } = await linkBankAccount(backend.bank, payee);
  backend.bank.setAccount({ accountNumber, balance: 0 });
  const payeePage = await openApp(payee);
  await payeePage.getByRole('button', { name: 'Receive', exact: true }).first().click();
  await payeePage.getByRole('tab', { name: 'Bank account' }).click();
  await expect(payeePage.getByText(accountNumber)).toBeVisible();
  const imagePath = await shareImage(payeePage);

  const payerPage = await openApp(await backend.createUser({ balance: 500_000 }));
  await scanImage(payerPage, imagePath);
  await expect(payerPage.getByText('HOANG THU HA')).toBeVisible();
  await payerPage.getByRole('textbox', { name: 'Amount' }).fill('100000');
  await payerPage.getByRole('button', { name: /^Confirm 100,030/ }).click();

  await expect(payerPage.getByRole('heading', { name: 'Sent' })).toBeVisible();
  expect(backend.bank.getAccount({ accountNumber }).balance).toBe(100_000);
});

test('pays a recent payee again without scanning', async ({ backend, openApp }) => {
  const payer = await backend.createUser({ balance: 500_000 });
  const { walletId } = payer;
  const merchant = await backend.createMerchant();
  const { accountNumber, target } = createBankPayee({ amount: 20_000 });
  backend.bank.setAccount({ accountNumber, holderName: 'DO THI LAN', balance: 0 });
  await payer.pay({ walletId, target });
  await payer.pay({ walletId, target });
  await payer.pay({ walletId, target: merchant.target, amount: 30_000 });
  const page = await openApp(payer);

  await page.getByRole('button', { name: 'Pay again' }).click();
  await expect(page.getByRole('button', { name: /DO THI LAN/ })).toHaveCount(1);
  await page.getByRole('textbox', { name: 'Search payees' }).fill('đỗ lan');
  await expect(page.getByRole('button', { name: /Cà phê Góc Phố/ })).toBeHidden();
  await page.getByRole('button', { name: /DO THI LAN/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('70000');
  await page.getByRole('button', { name: /^Confirm 70,021/ }).click();

  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  expect(backend.bank.getAccount({ accountNumber }).balance).toBe(110_000);
});
