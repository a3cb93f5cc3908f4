import {
  registerAccountSchema,
  registerDeviceSchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@tich/domain/schemas/account';
import { defineCallable } from '../middleware/endpoint.js';
import { sendOneTimeCode } from '../services/oneTimeCodeService.js';
import {
  registerAccount,
  registerDevice,
  renewSession,
  verifyCode,
} from '../services/signInService.js';

export const accountController = {
  requestCode: defineCallable({
    access: 'public',
    schema: requestCodeSchema,
    handle: sendOneTimeCode,
  }),
  verifyCode: defineCallable({ access: 'public', schema: verifyCodeSchema, handle: verifyCode }),
  registerAccount: defineCallable({
    access: 'verifiedPhone',
    schema: registerAccountSchema,
    handle: registerAccount,
  }),
  registerDevice: defineCallable({
    access: 'verifiedPhone',
    schema: registerDeviceSchema,
    handle: registerDevice,
  }),
  renewSession: defineCallable({ handle: renewSession }),
};
