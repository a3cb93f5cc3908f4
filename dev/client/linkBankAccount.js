import { removeAccents } from '@tich/domain/text';
import { createDigits } from '../../backend/utils/ids.js';

const VIETCOMBANK_BIN = '970436';

/** Opens an account in the user's name at the stand-in `bank`, and links it as the app would. */
export async function linkBankAccount(bank, user, fields = {}) {
  const { bankBin = VIETCOMBANK_BIN, accountNumber = `10${createDigits(11)}` } = fields;
  await bank.setAccount({ accountNumber, holderName: removeAccents(user.fullName).toUpperCase() });
  const { linkRequestId } = await user.call('requestBankLink', { bankBin, accountNumber });
  const { link } = await bank.getAccount({ accountNumber });
  const { bankAccountId } = await user.call('confirmBankLink', { linkRequestId, code: link.code });
  return { bankAccountId, bankBin, accountNumber };
}
