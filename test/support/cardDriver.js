import { CardEmulator } from '../../dev/standIns/card/CardEmulator.js';

/**
 * Holds `card`, a CardEmulator, to the phone in `page`. After its first touch the page keeps the
 * card's memory. `options` are those of the `touchCard` event in `nfcStandIn.js`.
 */
export function touchCard(page, card, options) {
  return page.emitStandInEvent('touchCard', { uid: card.uid, memory: card.toJSON(), ...options });
}

/** `tagType` is `bankCard` or `sticker`. */
export function touchForeignTag(page, tagType) {
  return page.emitStandInEvent('touchCard', { uid: new CardEmulator().uid, tagType });
}

/** Returns `card` with what the phone in `page` has written to it. */
export async function loadCard(page, card) {
  const memory = card.toJSON();
  return new CardEmulator(await page.getStandIn(`nfcCard:${memory.chipId}`, memory));
}
