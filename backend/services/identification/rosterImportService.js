import { membersQuery } from '@tich/domain/queries/identification';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { getMemberPath, writeMember } from './memberRecords.js';
import { getAdministeredPoint } from './pointAccess.js';
import { planImport } from './roster/planImport.js';

/** Returns what importing a file would change, and writes nothing. */
export async function previewRoster(context, { pointId, fileName, base64, sheetName }) {
  await getAdministeredPoint(context, context.store, pointId);
  const { parseRoster } = await import('./roster/parseRoster.js');
  const bytes = Buffer.from(base64, 'base64');
  const { members: rows, ...roster } = await parseRoster(bytes, fileName, sheetName);

  const members = [];
  for await (const member of context.store.iterate(membersQuery, { pointId })) {
    const { id, fullName, phone, memberCode } = member;
    members.push({ id, fullName, phone, memberCode });
  }
  const plan = planImport(rows, members, (seed) =>
    computeKeyedHash(context, 'memberId', pointId, seed).toString('hex', 0, 12),
  );
  const errors = [...roster.errors, ...plan.errors];
  errors.sort((left, right) => left.rowNumber - right.rowNumber);
  return { ...roster, ...plan, errors };
}

/** Writes one batch of a preview's changes. Sending a batch again changes nothing more. */
export function importMembers(context, { pointId, members }) {
  return context.store.runTransaction(async (transaction) => {
    await getAdministeredPoint(context, transaction, pointId);
    await Promise.all(
      members.map(async ({ memberId, ...fields }) => {
        const existingMember = await transaction.get(getMemberPath(pointId, memberId));
        await writeMember(context, transaction, { pointId, memberId, existingMember, fields });
      }),
    );
  });
}
