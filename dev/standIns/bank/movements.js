// A movement is a transfer or a credit in the bank's memory:
//   report         its state, as the contract shows it
//   entry          what it posts to the books: `{ reference, accountNumber, amount }`
//   accountNumber  the account whose behaviour and tasks it belongs to
//   behavior       the behaviour when it was made

export function createMovement(fields) {
  return { ...fields, isFinal: false, unsentEvents: [] };
}

export function scheduleStep({ tasks }, { accountNumber }, delayMs, step) {
  tasks.scheduleTask({ accountNumber, delayMs }, step);
}

export function failMovement({ publisher }, movement, reason) {
  Object.assign(movement.report, { status: 'failed', reason });
  movement.isFinal = true;
  publisher.recordEvent(movement);
}

/** A credit that Tích has sent back cannot be reversed as well. */
export async function reverseMovement({ books, publisher }, movement) {
  const { report, entry } = movement;
  movement.isFinal = true;
  if (report.status === 'succeeded' && movement.returnTransfer?.report.status !== 'succeeded') {
    const reversedAt = books.postEntry({ ...entry, amount: -entry.amount });
    Object.assign(report, { status: 'reversed', reversedAt });
    publisher.recordEvent(movement);
  }
  await publisher.sendWebhooks(movement);
}

export function bookMovement({ books, publisher }, movement) {
  Object.assign(movement.report, {
    status: 'succeeded',
    bookedAt: books.postEntry(movement.entry),
  });
  movement.isFinal = movement.behavior.transfer !== 'reversing';
  publisher.recordEvent(movement);
}

/** Sends the webhooks of a decided movement, and schedules its reversal if one is to follow. */
export async function announceMovement(bank, movement) {
  await bank.publisher.sendWebhooks(movement);
  if (movement.isFinal) return;
  const delayMs = movement.behavior.reversalDelayMs;
  scheduleStep(bank, movement, delayMs, () => reverseMovement(bank, movement));
}
