import { verify } from 'node:crypto';
import { AppError } from '@tich/domain/errors';
import { createProofMessage } from '@tich/domain/proofs';
import { createHexSchema } from '@tich/domain/schemas/common';
import { z } from 'zod';
import { importDeviceKey } from '../deviceService.js';

function isSignedBy(publicKey, request) {
  const key = { key: importDeviceKey(publicKey), dsaEncoding: 'ieee-p1363' };
  const signature = Buffer.from(request.authProof.signature, 'hex');
  return verify('sha256', createProofMessage(request), key, signature);
}

export const phoneBiometricVerifier = {
  schema: z.object({ method: z.literal('phoneBiometric'), signature: createHexSchema(64) }),
  failureCodes: ['invalidProof'],

  verify({ user, caller }, _transaction, request) {
    const { publicKey } = user.devices[caller.deviceId];
    if (!publicKey || !isSignedBy(publicKey, request)) {
      throw new AppError(
        'invalidProof',
        "signature must be the device key's, over this action, clientRequestId and params",
      );
    }
    return { userId: user.id };
  },
};
