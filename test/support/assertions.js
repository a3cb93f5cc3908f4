import assert from 'node:assert/strict';
import { auditLedger } from '../../backend/services/ledgerAuditService.js';

/** Returns the error code of a call: that of its rejection or of its answer's refusal, if any. */
export function getRefusalCode(call) {
  return call.then(
    (answer) => answer?.refusal?.code,
    (error) => {
      if (!error.details?.code) throw error;
      return error.details.code;
    },
  );
}

export async function assertRefused(call, expectedCode) {
  assert.equal(await getRefusalCode(call), expectedCode);
}

export async function assertLedgerBalanced({ store }) {
  assert.deepEqual((await auditLedger({ store })).differences, []);
}
