import { getBankName } from '@tich/domain/bankAccounts';
import { MINUTE_MS, addDuration } from '@tich/domain/time';
import { createDigits, createId } from '../../../backend/utils/ids.js';
import { BankRefusal, requireService } from './BankRefusal.js';
import { findHolderName } from './lookups.js';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_WRONG_CODE_COUNT = 3;

export async function requestLink(bank, { body }) {
  const { bankBin, accountNumber, phone } = body;
  const holderName = findHolderName(bank, body);
  if (bank.behaviors.getBehavior(accountNumber).transfer === 'refusing') {
    throw new BankRefusal('linkDeclined');
  }
  const linkId = `L${createId()}`;
  const code = createDigits(6);
  const expiresAt = addDuration(bank.clock.now(), CODE_LIFETIME_MS);
  bank.links.set(linkId, {
    accountNumber,
    code,
    expiresAt,
    status: 'requested',
    wrongCodeCount: 0,
  });
  await bank.sms?.sendMessage({
    to: phone,
    text: `${getBankName(bankBin)}: ${code} là mã xác nhận liên kết tài khoản với ví Tích.`,
  });
  return { linkId, holderName, phoneSuffix: phone.slice(-3), expiresAt: expiresAt.toISOString() };
}

export function confirmLink(bank, { params, body }) {
  const link = bank.links.get(params.linkId);
  requireService(bank, link?.accountNumber);
  const isOpen =
    link &&
    link.status !== 'revoked' &&
    link.expiresAt > bank.clock.now() &&
    link.wrongCodeCount < MAX_WRONG_CODE_COUNT;
  if (!isOpen) throw new BankRefusal('codeExpired');
  if (body.code !== link.code) {
    link.wrongCodeCount += 1;
    throw new BankRefusal(link.wrongCodeCount < MAX_WRONG_CODE_COUNT ? 'wrongCode' : 'codeExpired');
  }
  link.status = 'active';
  return { status: 'active' };
}

export function revokeLink(bank, { params }) {
  const link = bank.links.get(params.linkId);
  requireService(bank, link?.accountNumber);
  if (link) link.status = 'revoked';
  return { status: 'revoked' };
}
