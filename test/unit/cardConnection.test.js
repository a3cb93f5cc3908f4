import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { AppError } from '@tich/domain/errors';
import { readCards, readOneCard } from '../../src/services/card/cardConnection.js';

function createFakeNfcAdapter(overrides) {
  return {
    getAvailability: async () => 'ready',
    waitForCard: () => new Promise(() => {}),
    cancel: mock.fn(),
    ...overrides,
  };
}

describe('readOneCard', () => {
  const options = {
    timeoutMs: 1,
    signal: new AbortController().signal,
    handleCard: (nfcUid) => nfcUid,
  };

  it('turns the radio off after a card and after a timeout', async () => {
    const nfc = createFakeNfcAdapter();
    await assert.rejects(readOneCard(nfc, options), { code: 'cardWaitTimedOut' });
    assert.equal(await readOneCard({ ...nfc, waitForCard: async () => 'a' }, options), 'a');
    assert.equal(nfc.cancel.mock.callCount(), 2);
  });

  for (const [availability, code] of [
    ['disabled', 'nfcDisabled'],
    ['unsupported', 'nfcUnsupported'],
  ]) {
    it(`rejects with ${code}`, () =>
      assert.rejects(
        readOneCard(createFakeNfcAdapter({ getAvailability: async () => availability }), options),
        { code },
      ));
  }
});

describe('readCards', () => {
  /** Plays `events`, each `[elapsedMs, nfcUid or error]`, and returns the UIDs that were handled. */
  async function playEvents(testContext, events, handleCard = () => {}) {
    testContext.mock.timers.enable({ apis: ['Date'], now: 1 });
    const handledUids = [];
    const nfc = createFakeNfcAdapter({
      async waitForCard() {
        const [elapsedMs, outcome] = events.shift() ?? [
          0,
          new AppError('cardWaitCancelled', 'no events'),
        ];
        testContext.mock.timers.tick(elapsedMs);
        if (outcome instanceof Error) throw outcome;
        return outcome;
      },
    });
    const reading = readCards(nfc, {
      signal: new AbortController().signal,
      handleCard: (nfcUid) => handleCard(handledUids.push(nfcUid)),
      onError: ({ code }) => handledUids.push(code),
    });
    await assert.rejects(reading, { code: 'cardWaitCancelled' });
    return handledUids;
  }

  it('counts a card that stays on the phone once, and again after it was lifted', async (testContext) => {
    const events = [
      [0, 'a'],
      [1_000, 'a'],
      [1_000, 'a'],
      [2_000, 'a'],
      [100, 'b'],
      [100, 'a'],
    ];
    assert.deepEqual(await playEvents(testContext, events), ['a', 'a', 'b', 'a']);
  });

  it('counts it once across the end of an iOS scan', async (testContext) => {
    const events = [
      [0, 'a'],
      [100, new AppError('cardWaitTimedOut', 'the scan ended')],
      [4_000, 'a'],
    ];
    assert.deepEqual(await playEvents(testContext, events), ['a']);
  });

  it('tries a card that stays on the phone again after a bad response, and not after a refusal', async (testContext) => {
    const failTouch = (touchCount) => {
      throw new AppError(
        touchCount === 1 ? 'cardResponseInvalid' : 'cardBlocked',
        'the touch failed',
      );
    };
    const events = Array.from({ length: 6 }, () => [600, 'a']);
    assert.deepEqual(await playEvents(testContext, events, failTouch), [
      'a',
      'cardResponseInvalid',
      'a',
      'cardBlocked',
    ]);
  });

  it('takes a card again at once after it was pulled away', async (testContext) => {
    const failFirstTouch = (touchCount) => {
      if (touchCount === 1) throw new AppError('cardRemoved', 'the card left');
    };
    assert.deepEqual(
      await playEvents(
        testContext,
        [
          [0, 'a'],
          [100, 'a'],
        ],
        failFirstTouch,
      ),
      ['a', 'cardRemoved', 'a'],
    );
  });
});
