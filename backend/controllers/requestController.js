import { clientRequestIdSchema } from '@tich/domain/schemas/common';
import { z } from 'zod';
import { defineCallable } from '../middleware/endpoint.js';
import { cancelRequest, getRequestStatus } from '../services/requestService.js';

const schema = z.object({ clientRequestId: clientRequestIdSchema });

export const requestController = {
  getRequestStatus: defineCallable({ schema, handle: getRequestStatus }),
  cancelRequest: defineCallable({ schema, handle: cancelRequest }),
};
