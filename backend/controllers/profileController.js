import {
  changePinParamsSchema,
  completePinResetSchema,
  deviceKeyParamsSchema,
  deviceParamsSchema,
  pinResetCodeSchema,
  walletParamsSchema,
} from '@tich/domain/schemas/profile';
import { z } from 'zod';
import { expirePinResetsJob } from '../jobs/expirePinResetsJob.js';
import { finishDeletionsJob } from '../jobs/finishDeletionsJob.js';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineCallable } from '../middleware/endpoint.js';
import {
  pinChangeSteps,
  removeDeviceKey,
  revokeDevice,
  setDeviceKey,
  signOutDevice,
} from '../services/profile/credentialService.js';
import {
  cancelDeletion,
  deletionSteps,
  listDeletionBlockers,
} from '../services/profile/deletionService.js';
import {
  cancelPinReset,
  completePinReset,
  getPinReset,
  requestPinReset,
  withOneTimeCode,
} from '../services/profile/pinResetService.js';
import { freezeOwnWallet, unfreezeOwnWallet } from '../services/profile/walletFreezeService.js';

// What only narrows the caller's own access takes no proof; what widens or removes another's does.
export const profileController = {
  changePin: defineRequest({ schema: changePinParamsSchema, ...pinChangeSteps }),
  setDeviceKey: defineRequest({
    schema: deviceKeyParamsSchema,
    authMethods: ['pin'],
    execute: setDeviceKey,
  }),
  removeDeviceKey: defineCallable({ handle: removeDeviceKey }),
  revokeDevice: defineRequest({ schema: deviceParamsSchema, execute: revokeDevice }),
  signOutDevice: defineCallable({ handle: signOutDevice }),

  freezeWallet: defineCallable({ schema: walletParamsSchema, handle: freezeOwnWallet }),
  unfreezeWallet: defineRequest({ schema: walletParamsSchema, execute: unfreezeOwnWallet }),

  getPinReset: defineCallable({ access: 'verifiedPhone', handle: getPinReset }),
  requestPinReset: defineCallable({ access: 'verifiedPhone', handle: requestPinReset }),
  completePinReset: defineCallable({
    access: 'verifiedPhone',
    schema: completePinResetSchema,
    handle: completePinReset,
  }),
  getPinResetOnDevice: defineCallable({ handle: getPinReset }),
  requestPinResetOnDevice: defineCallable({
    schema: pinResetCodeSchema,
    handle: withOneTimeCode(requestPinReset),
  }),
  completePinResetOnDevice: defineCallable({
    schema: completePinResetSchema.extend(pinResetCodeSchema.shape),
    handle: withOneTimeCode(completePinReset),
  }),
  cancelPinReset: defineCallable({ handle: cancelPinReset }),
  expirePinResets: expirePinResetsJob,

  listDeletionBlockers: defineCallable({ handle: listDeletionBlockers }),
  requestDeletion: defineRequest({ schema: z.object({}), ...deletionSteps }),
  cancelDeletion: defineCallable({ handle: cancelDeletion }),
  finishDeletions: finishDeletionsJob,
};
