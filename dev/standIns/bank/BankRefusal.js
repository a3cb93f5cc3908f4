/** An answer other than 200, with the contract's error `code`. */
export class BankRefusal extends Error {
  constructor(code, status = 422) {
    super(`the bank answers ${status} ${code}`);
    this.code = code;
    this.status = status;
  }
}

/** Returns the behaviour for a request about `accountNumber`, unless the bank is down for it. */
export function requireService({ behaviors }, accountNumber) {
  const behavior = behaviors.getBehavior(accountNumber);
  if (behavior.transfer === 'down') throw new BankRefusal('unavailable', 503);
  return behavior;
}
