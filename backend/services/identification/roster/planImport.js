import { getNameKey } from '../nameKey.js';

const FIELD_NAMES = ['fullName', 'phone', 'memberCode'];

const getCodeKey = ({ memberCode }) => memberCode?.toUpperCase();
const getPhoneKey = ({ phone }) => phone;

/** Returns a function that lists the members who share a row's key. */
function indexMembers(members, getKey) {
  const membersByKey = new Map();
  for (const member of members.filter(getKey)) {
    const key = getKey(member);
    if (!membersByKey.has(key)) membersByKey.set(key, []);
    membersByKey.get(key).push(member);
  }
  return (row) => membersByKey.get(getKey(row)) ?? [];
}

function conflictsOn(getKey, row, member) {
  return Boolean(getKey(row) && getKey(member)) && getKey(row) !== getKey(member);
}

/** An empty cell keeps what the member has. */
function mergeFields(row, member) {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, row[name] ?? member?.[name] ?? null]));
}

/**
 * Pairs rows with members: by code, then by number, then by name. A name decides only where
 * nothing contradicts it, since many people share one; `ambiguousRows` are the others.
 */
function matchRows(rows, members) {
  const memberByRow = new Map();
  const matchedMembers = new Set();
  const ambiguousRows = new Set();

  function matchBy(getKey, chooseMember) {
    const listMembers = indexMembers(members, getKey);
    for (const row of rows.filter((candidate) => !memberByRow.has(candidate))) {
      const candidates = listMembers(row).filter((member) => !matchedMembers.has(member));
      const member = chooseMember(row, candidates);
      if (!member) continue;
      memberByRow.set(row, member);
      matchedMembers.add(member);
    }
  }

  matchBy(getCodeKey, (_row, [member]) => member);
  matchBy(getPhoneKey, (row, candidates) =>
    candidates.find(
      (member) => !conflictsOn(getCodeKey, row, member) || !conflictsOn(getNameKey, row, member),
    ),
  );
  matchBy(getNameKey, (row, candidates) => {
    const namesakes = candidates.filter((member) => !conflictsOn(getCodeKey, row, member));
    if (namesakes.length === 0 || !(row.phone || row.memberCode)) return namesakes[0];
    if (namesakes.length === 1 && !conflictsOn(getPhoneKey, row, namesakes[0])) return namesakes[0];
    ambiguousRows.add(row);
    return undefined;
  });
  return { memberByRow, ambiguousRows };
}

/**
 * Compares a roster's rows with a point's members. Returns the `changes` to write, each with its
 * `memberId` and, for an update, the `previous` fields; the `unchangedCount`; and the `errors`.
 *
 * `createMemberId(seed)` must be deterministic: two imports that were planned at the same time then
 * write the same documents.
 */
export function planImport(rows, members, createMemberId) {
  const { memberByRow, ambiguousRows } = matchRows(rows, members);
  const listPhoneHolders = indexMembers(members, getPhoneKey);
  const allocateId = createIdAllocator(members, createMemberId);
  const plan = { changes: [], unchangedCount: 0, errors: [] };

  for (const row of rows) {
    const { rowNumber, fullName } = row;
    const member = memberByRow.get(row);
    const fields = mergeFields(row, member);
    const [phoneHolder] = row.phone === member?.phone ? [] : listPhoneHolders(row);
    if (phoneHolder) {
      plan.errors.push({ rowNumber, fullName, cause: 'phoneTaken', value: phoneHolder.fullName });
    } else if (ambiguousRows.has(row)) {
      plan.errors.push({ rowNumber, fullName, cause: 'ambiguousName' });
    } else if (!member) {
      plan.changes.push({ ...fields, rowNumber, memberId: allocateId(row), previous: null });
    } else if (FIELD_NAMES.some((name) => fields[name] !== member[name])) {
      plan.changes.push({
        ...fields,
        rowNumber,
        memberId: member.id,
        previous: mergeFields(member),
      });
    } else {
      plan.unchangedCount += 1;
    }
  }
  return plan;
}

function createIdAllocator(members, createMemberId) {
  const existingIds = new Set(members.map(({ id }) => id));
  const useCountByKey = new Map();
  return (row) => {
    const key = JSON.stringify([getCodeKey(row), getPhoneKey(row), getNameKey(row)]);
    for (;;) {
      const useCount = useCountByKey.get(key) ?? 0;
      useCountByKey.set(key, useCount + 1);
      const id = createMemberId(`${key}${useCount}`);
      if (!existingIds.has(id)) return id;
    }
  };
}
