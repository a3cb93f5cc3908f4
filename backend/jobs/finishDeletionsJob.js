import { unfinishedDeletionsQuery } from '@tich/domain/queries/profile';
import { defineJob } from '../middleware/endpoint.js';
import { advanceDeletion } from '../services/profile/deletionService.js';

export const finishDeletionsJob = defineJob({
  schedule: 'every 5 minutes',
  options: { timeoutSeconds: 280 },
  async handle(context) {
    const values = { statuses: ['active', 'closed'], now: context.clock.now() };
    const errors = [];
    for await (const { id } of context.store.iterate(unfinishedDeletionsQuery, values)) {
      await advanceDeletion(context, id).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed`);
  },
});
