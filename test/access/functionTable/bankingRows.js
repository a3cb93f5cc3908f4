import { OWN_DATA, PHONE_PROOFS, allowOwner } from './expectations.js';

const getAccountInput = () => ({ bankBin: '970407', accountNumber: '19056473829105' });

function createFundingRows(name) {
  const createInput = (account, { bankAccountId }) => ({
    walletId: account.walletId,
    bankAccountId,
    amount: 10_000,
  });
  const refusal = 'walletNotOwned';
  return [
    {
      name,
      proofs: PHONE_PROOFS,
      input: ({ owner, bankAccount }) => createInput(owner, bankAccount),
      rateLimits: ['bankTransfer'],
      expected: allowOwner(refusal),
    },
    {
      name,
      variant: "between the stranger's wallet and the owner's bank account",
      proofs: PHONE_PROOFS,
      input: ({ stranger, bankAccount }) => createInput(stranger, bankAccount),
      expected: allowOwner(refusal, {
        stranger: 'bankAccountNotLinked',
        owner: refusal,
        revokedRole: refusal,
      }),
    },
  ];
}

export const bankingRows = [
  {
    name: 'lookUpBankAccount',
    input: getAccountInput,
    rateLimits: ['nameEnquiry'],
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'requestBankLink',
    input: getAccountInput,
    rateLimits: ['bankLink'],
    expected: allowOwner(OWN_DATA),
  },
  {
    name: 'confirmBankLink',
    input: ({ linkConfirmation }) => linkConfirmation,
    rateLimits: ['bankLinkCode'],
    expected: allowOwner('bankCodeExpired'),
  },
  {
    name: 'deleteBankAccount',
    input: ({ spareBankAccount }) => ({ bankAccountId: spareBankAccount.bankAccountId }),
    boundedBy: 'bankLink, since a link is revoked once',
    expected: allowOwner('bankAccountNotLinked'),
  },
  ...createFundingRows('deposit'),
  ...createFundingRows('withdraw'),
];
