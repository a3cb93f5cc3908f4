import { AppError } from '@tich/domain/errors';

/** Returns a `relay` whose card executes `apduCount` APDUs and leaves before its last answer. */
export function interruptRelay(relay, apduCount) {
  let remainingCount = apduCount;
  return {
    ...relay,
    async transceive(apdu) {
      const response = await relay.transceive(apdu);
      remainingCount -= 1;
      if (remainingCount > 0) return response;
      throw new AppError('cardRemoved', `the card left after ${apduCount} APDUs`);
    },
  };
}
