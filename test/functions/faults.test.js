import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execaNode } from 'execa';

const RUNNER_URL = new URL('../faults/run.js', import.meta.url);

async function runFaultTest(operationCount, ...otherArguments) {
  const args = ['--seed', '1', '--operations', String(operationCount), ...otherArguments];
  const { stdout, all } = await execaNode(RUNNER_URL, args, { reject: false, all: true });
  assert.match(stdout, /"operationCount"/, all);
  return { ...JSON.parse(stdout.split('\n').at(-1)), output: all };
}

test('a short run under faults loses and repeats nothing', async () => {
  const { faultCount, violationCount, output } = await runFaultTest(300);
  assert.ok(faultCount >= 60, output);
  assert.equal(violationCount, 0, output);
});

for (const safeguard of ['duplicateCheck', 'webhookDeduplication']) {
  test(`finds a duplicate effect without the ${safeguard}`, async () => {
    const { duplicateEffectCount, output } = await runFaultTest(120, '--without', safeguard);
    assert.ok(duplicateEffectCount > 0, output);
  });
}

test('finds a negative balance without the balanceCheck', async () => {
  const { output } = await runFaultTest(120, '--without', 'balanceCheck');
  assert.match(output, /a balance is negative/);
});
