import { statementFilterSchema } from '@tich/domain/schemas/statement';
import { defineCallable } from '../middleware/endpoint.js';
import { getStatementTotals } from '../services/statement/statementService.js';

export const statementController = {
  getStatementTotals: defineCallable({
    schema: statementFilterSchema,
    rateLimit: 'report',
    handle: getStatementTotals,
  }),
};
