import { getButton, openTab } from './pageSteps.js';

export const getAmountField = (page) => page.getByRole('textbox', { name: 'Amount' });

export const getConfirmButton = (page) => page.getByRole('button', { name: /^Confirm/ });

export async function scanCode(page, payload) {
  await openTab(page, 'Scan');
  await page.scan(payload);
}

export async function enterPin(scope, pin) {
  for (const digit of pin) await getButton(scope, digit).click();
}

/** Opens the app of a new payer on Confirm Payment, with `amount` typed for a shop's static code. */
export async function openStaticPayment(
  { backend, openApp },
  { balance = 100_000, amount = 50_000, ...appOptions } = {},
) {
  const [payer, merchant] = await Promise.all([
    backend.createUser({ balance }),
    backend.createMerchant(),
  ]);
  const page = await openApp(payer, appOptions);
  await scanCode(page, merchant.point.staticQr);
  await getAmountField(page).fill(String(amount));
  return { page, payer, merchant };
}
