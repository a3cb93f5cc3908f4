import { AppError } from '@tich/domain/errors';
import { CardEmulator } from '../../standIns/card/CardEmulator.js';
import { getStandIn, onStandInEvent, setStandIn } from './standInState.js';

// Stand-in state:
//   nfcAvailability  ready, disabled or unsupported
//   nfcApduMs        the time that one APDU takes
//   nfcCard:<chipId> a software card's memory
// Events:
//   touchCard        { uid, memory (before its first touch) or tagType, fault, isLeftOn }
//   removeCard

const TOUCH_DURATION_MS = 3_000;
const DEFAULT_APDU_MS = 30;
// In a tap, this is the APDU that follows the round trip to the server.
const FAULTY_APDU_INDEX = 2;

function throwAppError(code, message) {
  throw new AppError(code, message);
}

const FOREIGN_TAGS = {
  bankCard: () => Uint8Array.of(0x6e, 0x00),
  sticker: () => throwAppError('foreignTag', 'technology must be IsoDep, received NfcA'),
};

const FAULTS = {
  pullAway: () => throwAppError('cardRemoved', 'the tag left the field'),
  malformed: () => Uint8Array.of(0x91),
  oversized: () => Uint8Array.of(...new Uint8Array(4096), 0x91, 0x00),
};

function connectSoftwareCard(initialMemory) {
  const key = `nfcCard:${initialMemory.chipId}`;
  const card = new CardEmulator(getStandIn(key, initialMemory));
  return (apdu) => {
    const response = card.transceive(apdu);
    setStandIn(key, card.toJSON());
    return response;
  };
}

function connectTag({ memory, tagType, fault, faultyApduIndex = FAULTY_APDU_INDEX }) {
  const answerApdu = FOREIGN_TAGS[tagType] ?? connectSoftwareCard(memory);
  let apduIndex = 0;
  return (apdu) =>
    FAULTS[fault] && apduIndex++ >= faultyApduIndex ? FAULTS[fault]() : answerApdu(apdu);
}

/** The radio, with the interface of `src/adapters/nfcAdapter.js`. */
export function createNfcStandIn() {
  let touch = null;
  let pendingWait = null;
  let answerApdu = FAULTS.pullAway;

  function deliverTouch() {
    if (!pendingWait || !touch || (!touch.isLeftOn && Date.now() > touch.endsAt)) return;
    answerApdu = connectTag(touch);
    pendingWait.resolve(touch.uid);
    pendingWait = null;
    if (!touch.isLeftOn) touch = null;
  }

  onStandInEvent('touchCard', (detail) => {
    touch = { ...detail, endsAt: Date.now() + TOUCH_DURATION_MS };
    deliverTouch();
  });
  onStandInEvent('removeCard', () => {
    touch = null;
    answerApdu = FAULTS.pullAway;
  });

  return {
    getAvailability: async () => getStandIn('nfcAvailability', 'ready'),

    openSettings: async () => setStandIn('nfcAvailability', 'ready'),

    waitForCard: () =>
      new Promise((resolve, reject) => {
        pendingWait = { resolve, reject };
        deliverTouch();
      }),

    async transceive(apdu) {
      await new Promise((resolve) => setTimeout(resolve, getStandIn('nfcApduMs', DEFAULT_APDU_MS)));
      return answerApdu(apdu);
    },

    cancel() {
      pendingWait?.reject(new AppError('cardWaitCancelled', 'cancel() ended the wait'));
      pendingWait = null;
      answerApdu = FAULTS.pullAway;
    },
  };
}
