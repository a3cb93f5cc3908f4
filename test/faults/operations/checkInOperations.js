import { createReaderScope } from '@tich/domain/card/tapScopes';
import { occupantsQuery } from '@tich/domain/queries/identification';
import { callUntilAnswered } from '../faultyTransport.js';
import { borrowHolder, submitRequest } from './steps.js';

export async function checkInByCode(run) {
  const account = run.chooser.chooseItem(run.world.payers);
  const point = run.chooser.chooseItem(Object.values(run.world.points));
  const params = await callUntilAnswered(() => point.createCheckInParams(account));
  // The live code expires if the clock moves between its display and its scan.
  if (!params.refusal) await submitRequest(run, { account, action: 'checkIn', params });
}

export function checkInByCard(run) {
  return borrowHolder(run.world.idleCardHolders, async ({ card }) => {
    const { id: pointId, admin } = run.chooser.chooseItem(Object.values(run.world.points));
    const { tap } = await callUntilAnswered(() =>
      run.world.cards.readTap(admin, card, createReaderScope(pointId)),
    );
    await submitRequest(run, {
      account: admin,
      action: 'checkIn',
      params: { pointId },
      authProof: { method: 'cardTap', tap },
    });
  });
}

/** The administrator ends a stay in the car park, twice over, and then someone checks in. */
export async function recordExitThenCheckIn(run) {
  const { parking } = run.world.points;
  const occupants = await run.backend.store.query(
    occupantsQuery,
    { pointId: parking.id, direction: 'in' },
    { limit: 1 },
  );
  for (const { id: visitId } of [...occupants, ...occupants]) {
    await callUntilAnswered(() => parking.call('recordExit', { visitId }));
  }
  await checkInByCode(run);
}
