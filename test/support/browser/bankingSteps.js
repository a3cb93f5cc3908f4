export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

/** Fills in Add bank account and asks for the holder's name. */
export async function enterBankAccount(page, accountNumber) {
  await page.getByRole('button', { name: /^Bank:/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('ngoai thuong');
  await page.getByRole('radio', { name: /^Vietcombank/ }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill(accountNumber);
  await pressButton(page, 'Continue');
}

export async function enterBankCode(page, code) {
  await page.getByRole('textbox', { name: 'One-time code' }).fill(code);
}

/** From Home, opens `title`, Deposit or Withdraw, and confirms `amount`. */
export async function confirmFunding(page, title, amount) {
  await pressButton(page, title);
  await page.getByRole('textbox', { name: 'Amount' }).fill(String(amount));
  await page.getByRole('button', { name: /^Confirm/ }).click();
}

export async function openBankAccounts(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Bank accounts/ }).click();
}
