import { getCodeField, openProfileLink } from './accountSteps.js';
import { getButton, pressButton } from './pageSteps.js';
import { getAmountField, getConfirmButton } from './paymentSteps.js';

/** Fills in Add bank account and asks for the holder's name. */
export async function enterBankAccount(page, accountNumber) {
  await page.getByRole('button', { name: /^Bank:/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('ngoai thuong');
  await page.getByRole('radio', { name: /^Vietcombank/ }).click();
  await page.getByRole('textbox', { name: 'Account number' }).fill(accountNumber);
  await pressButton(page, 'Continue');
}

export async function enterBankCode(page, code) {
  await getCodeField(page).fill(code);
}

/** From Home, opens `title`, Deposit or Withdraw, and confirms `amount`. */
export async function confirmFunding(page, title, amount) {
  await getButton(page, title).first().click();
  await getAmountField(page).fill(String(amount));
  await getConfirmButton(page).click();
}

export const openBankAccounts = (page) => openProfileLink(page, /Bank accounts/);
