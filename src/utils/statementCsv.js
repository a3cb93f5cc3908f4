import { formatVietnamTime } from '@tich/domain/time';
import { formatReference } from './formatReference.js';

// Amounts are plain numbers, so that a spreadsheet can sum them in any locale.
const CELL_GETTER_BY_COLUMN = {
  time: ({ createdAt }) => formatVietnamTime(createdAt, 'YYYY-MM-DD HH:mm:ss'),
  // Grouped as on a receipt, which also keeps a spreadsheet from reading it as a number.
  reference: ({ reference }) => formatReference(reference),
  type: ({ type }, t) => t(`payment:transaction.types.${type}`),
  status: ({ status }, t) => t(`statement:export.statuses.${status}`),
  wallet: ({ walletKind }, t) => t(`walletKinds.${walletKind}`),
  counterparty: ({ counterparty }) => counterparty,
  counterpartyDetail: ({ counterpartyDetail }) => counterpartyDetail,
  note: ({ note }) => note,
  lines: ({ lines }) => lines?.map(({ qty, product }) => `${qty} × ${product}`).join(', '),
  amount: ({ amount }) => amount,
  fee: ({ status, fee }) => (status === 'failed' ? 0 : fee),
  moneyIn: ({ moneyIn }) => moneyIn,
  moneyOut: ({ moneyOut }) => moneyOut,
  method: ({ authMethod }, t) => authMethod && t(`payment:transaction.methods.${authMethod}`),
};

export function createStatementHeader(t) {
  return Object.keys(CELL_GETTER_BY_COLUMN).map((column) =>
    t(`statement:export.columns.${column}`),
  );
}

export function createStatementRow(transaction, t) {
  return Object.values(CELL_GETTER_BY_COLUMN).map((getCell) => getCell(transaction, t));
}
