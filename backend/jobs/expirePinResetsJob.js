import { defineJob } from '../middleware/endpoint.js';
import { removeExpiredPinResets } from '../services/profile/pinResetService.js';

export const expirePinResetsJob = defineJob({
  schedule: 'every 60 minutes',
  handle: removeExpiredPinResets,
});
