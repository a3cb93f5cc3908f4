import { createHash } from 'node:crypto';

const OPENING_BALANCE = 50_000_000;

const NAME_PARTS = [
  ['NGUYEN', 'TRAN', 'LE', 'PHAM', 'HOANG', 'VU', 'DANG', 'BUI'],
  ['MINH', 'THANH', 'NGOC', 'XUAN', 'HAI'],
  ['ANH', 'CHAU', 'GIANG', 'HA', 'KHANH', 'LINH', 'PHUONG', 'TU'],
];

function deriveHolderName(accountNumber) {
  const digest = createHash('sha256').update(accountNumber).digest();
  return NAME_PARTS.map((names, index) => names[digest[index] % names.length]).join(' ');
}

/**
 * The bank's own books: outside accounts, which exist from their first use, and the statement of
 * Tích's settlement account.
 */
export function createBooks(clock) {
  const accounts = new Map();
  const entries = [];

  function getAccount(accountNumber) {
    if (!accounts.has(accountNumber)) accounts.set(accountNumber, { balance: OPENING_BALANCE });
    return accounts.get(accountNumber);
  }

  return {
    entries,
    getAccount,

    getHolderName: (accountNumber, nameInCode) =>
      getAccount(accountNumber).holderName ?? nameInCode ?? deriveHolderName(accountNumber),

    /** Moves `amount` from an outside account to the settlement account; returns the time. */
    postEntry({ reference, accountNumber, amount }) {
      const bookedAt = clock.now().toISOString();
      getAccount(accountNumber).balance -= amount;
      entries.push({ entryId: `E${entries.length + 1}`, reference, amount, bookedAt });
      return bookedAt;
    },
  };
}
