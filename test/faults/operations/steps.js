import { MODES } from '../../../dev/standIns/bank/behaviors.js';
import { callUntilAnswered, sendRequest } from '../faultyTransport.js';

const BANK_FAULT_PROBABILITY = 0.3;

/** Mostly an affordable amount, and sometimes one that no wallet of the run can cover. */
export function chooseAmount({ chooser }) {
  return chooser.chooseBoolean(0.15)
    ? chooser.chooseInteger(400_000_000, 500_000_000)
    : chooseSmallAmount({ chooser });
}

export function chooseSmallAmount({ chooser }) {
  return chooser.chooseInteger(1_000, 200_000);
}

/** Sends `request`, logs it with its expected `changes`, and returns the last answer. */
export async function submitRequest(run, { changes, isBankTransfer, ...request }) {
  const sent = await sendRequest(run, request);
  run.log.requests.push({ ...sent, changes, isBankTransfer });
  return sent.answers.at(-1);
}

/** The first of `changes` is the payer's: its wallet, and minus the total. */
export function submitPayment(run, { account, target, amount, changes, ...options }) {
  const [[walletId, change]] = changes;
  const params = { walletId, target, amount, total: -change };
  return submitRequest(run, { ...options, account, action: 'pay', params, changes });
}

export function chooseBankBehavior({ backend, chooser, faults }, accountNumber) {
  const behavior = { accountNumber };
  for (const group of ['transfer', 'webhook']) {
    const [normalMode, ...faultyModes] = MODES[group];
    behavior[group] = chooser.chooseBoolean(BANK_FAULT_PROBABILITY)
      ? chooser.chooseItem(faultyModes)
      : normalMode;
    if (behavior[group] !== normalMode) faults.countFault(`bank.${group}.${behavior[group]}`);
  }
  backend.bank.setBehavior(behavior);
}

export async function sendIncomingTransfer(run, { accountNumber, amount, changes }) {
  chooseBankBehavior(run, accountNumber);
  const { creditId } = await run.backend.bank.sendIncomingTransfer({ accountNumber, amount });
  run.log.credits.push({ creditId, changes });
}

export async function createOrder(
  run,
  amount,
  merchant = run.chooser.chooseItem(run.world.merchants),
) {
  const order = await callUntilAnswered(() =>
    merchant.call('createOrder', { pointId: merchant.point.id, amount }),
  );
  return { merchant, orderId: order.id };
}

/** Runs `operate` with a holder whom no other operation has, if there is one. */
export async function borrowHolder(idleHolders, operate) {
  const holder = idleHolders.shift();
  if (!holder) return;
  await operate(holder);
  idleHolders.push(holder);
}
