import { statementTotalsQuery } from '@tich/domain/queries/statement';

/**
 * Returns `{ count, moneyIn, moneyOut }` over the caller's transactions that match `filter`. The
 * server computes them because the rules allow a client only paged queries.
 */
export function getStatementTotals({ store, user }, filter) {
  return store.aggregate(statementTotalsQuery, { ...filter, ownerId: user.id });
}
