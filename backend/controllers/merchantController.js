import {
  createOrderSchema,
  orderIdSchema,
  paymentPointSchema,
  paymentPointStatusSchema,
  pointSummarySchema,
  refundParamsSchema,
  takingsSchema,
} from '@tich/domain/schemas/merchant';
import { expireOrdersJob } from '../jobs/expireOrdersJob.js';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineCallable } from '../middleware/endpoint.js';
import { cancelOrder, createOrder } from '../services/merchant/orderService.js';
import {
  createPaymentPoint,
  setPaymentPointStatus,
} from '../services/merchant/paymentPointService.js';
import { getPointSummary, getTakings } from '../services/merchant/pointSummaryService.js';
import { executeRefund } from '../services/merchant/refundService.js';

const role = 'merchant';

export const merchantController = {
  createPaymentPoint: defineCallable({
    role,
    schema: paymentPointSchema,
    rateLimit: 'pointCreation',
    handle: createPaymentPoint,
  }),
  setPaymentPointStatus: defineCallable({
    role,
    schema: paymentPointStatusSchema,
    handle: setPaymentPointStatus,
  }),
  getTakings: defineCallable({
    role,
    schema: takingsSchema,
    rateLimit: 'report',
    handle: getTakings,
  }),
  getPaymentPointSummary: defineCallable({
    role,
    schema: pointSummarySchema,
    rateLimit: 'report',
    handle: getPointSummary,
  }),

  createOrder: defineCallable({
    role,
    schema: createOrderSchema,
    rateLimit: 'orderCreation',
    handle: createOrder,
  }),
  cancelOrder: defineCallable({ role, schema: orderIdSchema, handle: cancelOrder }),
  expireOrders: expireOrdersJob,

  refundPayment: defineRequest({ role, schema: refundParamsSchema, execute: executeRefund }),
};
