export const paymentController = {};
