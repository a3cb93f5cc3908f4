import { sendIncomingTransfer } from './credits.js';
import { reverseMovement } from './movements.js';

/** What tests, the seed and the dev panel can make the bank do. Each takes one JSON object. */
export function createControls(bank) {
  const { behaviors, books, tasks, transfers, credits, links } = bank;
  const describeMovement = ({ report, instruction, accountNumber }) => ({
    ...report,
    instruction,
    accountNumber,
  });

  return {
    /** Takes `{ accountNumber?, …settings }`; see behaviors.js. A credit follows its payee's. */
    setBehavior: behaviors.setBehavior,
    getBehavior: ({ accountNumber } = {}) => behaviors.getBehavior(accountNumber),
    resetBehaviors: behaviors.resetBehaviors,
    runPendingTasks: tasks.runPendingTasks,
    sendIncomingTransfer: (transfer) => sendIncomingTransfer(bank, transfer),

    /** Reverses a succeeded transfer or credit. A credit's `reference` is its `creditId`. */
    reverseTransfer: ({ reference }) =>
      reverseMovement(bank, transfers.get(reference) ?? credits.get(reference)),

    /** Sets an outside account's `holderName` or `balance`. */
    setAccount({ accountNumber, ...fields }) {
      Object.assign(books.getAccount(accountNumber), fields);
    },

    /** `link` is the account's latest link, with its one-time `code` and its `status`. */
    getAccount: ({ accountNumber }) => ({
      balance: books.getAccount(accountNumber).balance,
      holderName: books.getHolderName(accountNumber),
      link: [...links.values()].findLast((link) => link.accountNumber === accountNumber),
    }),

    /** `settlementBalance` equals minus the ledger's `bankClearing` once all is settled. */
    getBooks: () => ({
      settlementBalance: books.entries.reduce((sum, { amount }) => sum + amount, 0),
      entries: [...books.entries],
      transfers: [...transfers.values()].map(describeMovement),
      credits: [...credits.values()].map(describeMovement),
    }),
  };
}
