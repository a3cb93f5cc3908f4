import { createTillScope } from '@tich/domain/card/tapScopes';
import {
  approvalIdSchema,
  approvalParamsSchema,
  chargeCardParamsSchema,
  createOrderSchema,
  orderIdSchema,
  paymentPointSchema,
  paymentRequestIdSchema,
  pointSummarySchema,
  refundParamsSchema,
  startCardPaymentSchema,
  takingsSchema,
  totalTakingsSchema,
} from '@tich/domain/schemas/merchant';
import { setPointStatusSchema } from '@tich/domain/schemas/point';
import { expireOrdersJob } from '../jobs/expireOrdersJob.js';
import { defineRequest } from '../middleware/authorizedRequest.js';
import { defineCallable } from '../middleware/endpoint.js';
import { BIOMETRIC_ENDPOINT } from '../services/biometric/endpointSettings.js';
import { revokeMerchantApproval } from '../services/merchant/merchantApprovalService.js';
import { cancelOrder, createOrder } from '../services/merchant/orderService.js';
import {
  createPaymentPoint,
  setPaymentPointStatus,
} from '../services/merchant/paymentPointService.js';
import {
  approvePaymentRequest,
  declinePaymentRequest,
} from '../services/merchant/paymentRequestService.js';
import {
  getPointSummary,
  getTakings,
  getTotalTakings,
} from '../services/merchant/pointSummaryService.js';
import { executeRefund } from '../services/merchant/refundService.js';
import { chargeCard, startCardPayment } from '../services/merchant/tillService.js';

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
    schema: setPointStatusSchema,
    handle: setPaymentPointStatus,
  }),
  getTakings: defineCallable({
    role,
    schema: takingsSchema,
    rateLimit: 'report',
    handle: getTakings,
  }),
  getTotalTakings: defineCallable({
    role,
    schema: totalTakingsSchema,
    rateLimit: 'report',
    handle: getTotalTakings,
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

  startCardPayment: defineCallable({
    role,
    schema: startCardPaymentSchema,
    rateLimit: 'paymentRequest',
    handle: startCardPayment,
  }),
  chargeCard: defineRequest({
    ...BIOMETRIC_ENDPOINT,
    role,
    schema: chargeCardParamsSchema,
    authMethods: ['cardBiometric'],
    getProofScope: ({ orderId }) => createTillScope(orderId),
    execute: chargeCard,
  }),
  approvePaymentRequest: defineRequest({
    schema: approvalParamsSchema,
    execute: approvePaymentRequest,
  }),
  declinePaymentRequest: defineCallable({
    schema: paymentRequestIdSchema,
    handle: declinePaymentRequest,
  }),
  revokeMerchantApproval: defineCallable({
    schema: approvalIdSchema,
    handle: revokeMerchantApproval,
  }),

  refundPayment: defineRequest({ role, schema: refundParamsSchema, execute: executeRefund }),
};
