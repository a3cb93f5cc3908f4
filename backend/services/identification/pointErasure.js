import {
  membersQuery,
  pointCheckInsQuery,
  pointVisitsQuery,
} from '@tich/domain/queries/identification';
import { changeMatches } from '../../store/batches.js';
import { releaseMemberCard } from '../card/memberCardService.js';
import { deleteMember } from './memberRecords.js';

const PAGE_SIZE = 100;

/** Calls `addWrite(batch, document)` for every match of the query, with one batch per page. */
async function writeMatches(store, definition, values, addWrite) {
  let startAfter;
  do {
    const documents = await store.query(definition, values, { limit: PAGE_SIZE, startAfter });
    await store.writeBatch((batch) => {
      for (const document of documents) addWrite(batch, document);
    });
    startAfter = documents[PAGE_SIZE - 1]?.cursor;
  } while (startAfter);
}

/**
 * Erases the roster and the records of a point that nobody can administer any more, and releases
 * its members' cards. A user's own check-ins stay in their history. A repeat resumes the work.
 */
export async function erasePointRecords(context, pointId) {
  const { store } = context;
  await changeMatches(store, membersQuery, { pointId }, async (transaction, member) => {
    await releaseMemberCard(transaction, pointId, member);
    deleteMember(context, transaction, pointId, member);
  });
  await writeMatches(store, pointVisitsQuery, { pointId }, (batch, { path }) => batch.delete(path));
  await writeMatches(
    store,
    pointCheckInsQuery,
    { pointId },
    (batch, { path, userId, memberId }) => {
      if (!userId) batch.delete(path);
      else if (memberId) batch.update(path, { memberId: null, memberCode: null });
    },
  );
}
