import { z } from 'zod';
import { newPinSchema, oneTimeCodeSchema, publicKeySchema } from './account.js';
import { createHexSchema, fullNameSchema, idSchema } from './common.js';

export const PIN_SALT_BYTE_COUNT = 16;

export const nameFormSchema = z.object({ fullName: fullNameSchema });

export const changePinParamsSchema = z.object({
  newPin: newPinSchema,
  // The request's record keeps a fast hash of params. Unsalted, it would give the PIN away.
  salt: createHexSchema(PIN_SALT_BYTE_COUNT),
});

export const deviceKeyParamsSchema = z.object({ publicKey: publicKeySchema });

export const deviceParamsSchema = z.object({ deviceId: idSchema });

export const walletParamsSchema = z.object({ walletId: idSchema });

export const pinResetCodeSchema = z.object({ code: oneTimeCodeSchema });

export const completePinResetSchema = z.object({ newPin: newPinSchema });
