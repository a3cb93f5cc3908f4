import { pointTotalsQuery, totalTakingsQuery } from '@tich/domain/queries/merchant';
import { getDayBounds, listDayKeys } from '@tich/domain/time';
import { getOwnedPoint } from './paymentPointService.js';

// Totals are aggregated from the transactions when asked for. A running total would be a document
// that every payer at the point writes.

const RECEIPTS = { type: 'receive', direction: 'in' };
const REFUNDS = { type: 'refund', direction: 'out' };
const BANK_REVERSALS = { type: 'reversal', direction: 'out' };

function sumTransactions({ store, user }, filter, { pointId, fromDay, toDay }) {
  return store.aggregate(pointTotalsQuery, {
    ...filter,
    ownerId: user.id,
    pointId,
    ...getDayBounds(fromDay, toDay),
  });
}

async function summarizeDay(context, pointId, day) {
  const { amount, fee, count } = await sumTransactions(context, RECEIPTS, {
    pointId,
    fromDay: day,
  });
  return { day, gross: amount, fees: fee, count };
}

/** Returns the `{ pointId, gross, count }` of `day` for each of the caller's `pointIds`. */
export function getTakings(context, { pointIds, day }) {
  return Promise.all(
    pointIds.map(async (pointId) => {
      const { gross, count } = await summarizeDay(context, pointId, day);
      return { pointId, gross, count };
    }),
  );
}

/** Returns the `{ gross, count }` of `day` over all of the caller's points, archived ones included. */
export async function getTotalTakings({ store, user }, { day }) {
  const { amount, count } = await store.aggregate(totalTakingsQuery, {
    ownerId: user.id,
    type: RECEIPTS.type,
    afterPointId: '',
    ...getDayBounds(day),
  });
  return { gross: amount, count };
}

/** Returns the point's totals and its takings by day. `net` is what the wallet gained from it. */
export async function getPointSummary(context, range) {
  const { pointId, fromDay, toDay } = range;
  await getOwnedPoint(context, context.store, pointId);
  const [refunds, reversals, ...days] = await Promise.all([
    sumTransactions(context, REFUNDS, range),
    sumTransactions(context, BANK_REVERSALS, range),
    ...listDayKeys(fromDay, toDay).map((day) => summarizeDay(context, pointId, day)),
  ]);
  const sumDays = (field) => days.reduce((total, day) => total + day[field], 0);
  const [gross, fees, count] = ['gross', 'fees', 'count'].map(sumDays);
  return {
    gross,
    fees,
    refunds: refunds.amount,
    reversals: reversals.amount,
    net: gross - fees - refunds.amount - reversals.amount,
    count,
    days,
  };
}
