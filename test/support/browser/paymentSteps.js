export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/** The screens below the top one stay in the page, so a text is looked for only where it shows. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** The DetailRow that has `label`. Its text is the label followed by the value. */
export const getDetailRow = (page, label) => getVisibleText(page, label).locator('..');

export const getAmountField = (page) => page.getByRole('textbox', { name: 'Amount' });

export const getConfirmButton = (page) => page.getByRole('button', { name: /^Confirm/ });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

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
