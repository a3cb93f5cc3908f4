import { getBankName } from '@tich/domain/bankAccounts';
import { maskAccountNumber } from '@tich/domain/text';
import { increment } from '../../store/documents.js';
import { createReference } from '../../utils/ids.js';
import { deferRequest } from '../requestService.js';
import { getOwnedWallet, getSpendableWallet } from '../walletService.js';
import { getOwnedBankAccount } from './bankAccountService.js';
import { completeTransferRequest } from './transferDispatch.js';
import { holdPayout, openTransfer } from './transferRecords.js';

function buildFields({ type, direction }, { wallet, account, request }) {
  return {
    reference: createReference(),
    type,
    direction,
    ownerId: wallet.ownerId,
    walletId: wallet.id,
    walletKind: wallet.kind,
    amount: request.params.amount,
    fee: 0,
    counterparty: getBankName(account.bankBin),
    counterpartyDetail: `${account.holderName} ${maskAccountNumber(account.accountNumber)}`,
    authMethod: request.authMethod,
    clientRequestId: request.clientRequestId,
  };
}

/** Returns the steps, for `defineRequest`, of a transfer between a wallet and a linked account. */
function createFundingSteps(funding) {
  return {
    getReadPaths: (_context, { params: { walletId, bankAccountId } }) => [
      `wallets/${walletId}`,
      `bankAccounts/${bankAccountId}`,
      `bankLinks/${bankAccountId}`,
    ],

    async execute(context, transaction, request) {
      const { walletId, bankAccountId } = request.params;
      const wallet = await funding.getWallet(transaction, walletId, context.user.id);
      const account = await getOwnedBankAccount(transaction, bankAccountId, context.user.id);
      const { linkId } = await transaction.get(`bankLinks/${bankAccountId}`);
      const record = await funding.openTransfer(context, transaction, {
        fields: buildFields(funding, { wallet, account, request }),
        instruction: { type: funding.instructionType, linkId },
        requestPath: request.path,
        bankAccountId,
      });
      // This write conflicts with a concurrent deletion of the account, which reads the count.
      transaction.update(account.path, { pendingTransferCount: increment(1) });
      return deferRequest({ transaction: record });
    },

    complete: completeTransferRequest,
  };
}

export const depositSteps = createFundingSteps({
  type: 'deposit',
  direction: 'in',
  instructionType: 'cashIn',
  // A frozen wallet can receive.
  getWallet: getOwnedWallet,
  openTransfer: (context, transaction, transfer) =>
    openTransfer(context, transaction, { ...transfer, kind: 'deposit' }),
});

export const withdrawalSteps = createFundingSteps({
  type: 'withdraw',
  direction: 'out',
  instructionType: 'cashOut',
  getWallet: getSpendableWallet,
  openTransfer: holdPayout,
});
