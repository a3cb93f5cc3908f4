import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planImport } from '../../backend/services/identification/roster/planImport.js';

const createFields = ([fullName, phone = null, memberCode = null]) => ({
  fullName,
  phone,
  memberCode,
});

/** Takes people as `[fullName, phone, memberCode]`. A member's id is `member` and its index. */
function planRows(members, rows) {
  return planImport(
    rows.map((row, index) => ({ ...createFields(row), rowNumber: index + 1 })),
    members.map((member, index) => ({ ...createFields(member), id: `member${index}` })),
    (seed) => `new${seed}`,
  );
}

function summarizePlan({ changes, errors, unchangedCount }) {
  return [
    ...changes.map(({ previous, memberId }) => (previous ? memberId : 'added')),
    ...errors.map(({ cause }) => cause),
    ...Array(unchangedCount).fill('unchanged'),
  ];
}

// prettier-ignore
const CASES = [
  ['a code in any case decides over the name', [['Lê An', 'p1', 'A1']], [['Lê Anh', 'p2', 'a1']], ['member0']],
  ['a number decides without a code', [['Lê An', 'p1']], [['Lê Anh', 'p1', 'A1']], ['member0']],
  ['a name and number allow a new code', [['Lê An', 'p1', 'A1']], [['Lê An', 'p1', 'B1']], ['member0']],
  ['a name takes a code and number', [['Lê An']], [['LÊ AN', 'p1', 'A1']], ['member0']],
  ['a bare name keeps the code and number', [['Lê An', 'p1', 'A1']], [['Lê An']], ['unchanged']],
  ['either tone placement is one name', [['Lê Hoà Thuỷ']], [['Lê Hòa Thủy']], ['member0']],
  ['another tone is another name', [['Lê Hà']], [['Lê Hạ']], ['added']],
  ['a namesake with another code is new', [['Lê An', null, 'A1']], [['Lê An', null, 'A2']], ['added']],
  ['bare namesakes pair up', [['Lê An'], ['Lê An']], [['Lê An'], ['Lê An'], ['Lê An']], ['added', 'unchanged', 'unchanged']],
  ["a later row's code wins over a name", [['Lê An', null, 'A1']], [['Lê An'], ['Lê An', 'p1', 'A1']], ['added', 'member0']],
  ['a namesake with another number is not guessed', [['Lê An', 'p1']], [['Lê An', 'p2']], ['ambiguousName']],
  ['a number for one of two namesakes is not guessed', [['Lê An'], ['Lê An']], [['Lê An', 'p1']], ['ambiguousName']],
  ["another member's number is refused", [['Lê An', 'p1', 'A1']], [['Vũ Hà', 'p1', 'A2']], ['phoneTaken']],
];

for (const [title, members, rows, expectedSummary] of CASES) {
  test(title, () => assert.deepEqual(summarizePlan(planRows(members, rows)), expectedSummary));
}

test('an update keeps the fields that the row leaves empty', () => {
  const [change] = planRows([['Lê An', 'p1', 'A1']], [['Lê Văn An', null, 'A1']]).changes;
  assert.deepEqual([change.fullName, change.phone], ['Lê Văn An', 'p1']);
  assert.equal(change.previous.fullName, 'Lê An');
});

test('new namesakes get distinct ids', () => {
  const { changes } = planRows([], [['Lê An'], ['Lê An']]);
  assert.notEqual(changes[0].memberId, changes[1].memberId);
});
