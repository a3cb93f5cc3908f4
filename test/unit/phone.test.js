import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhone } from '@tich/domain/phone';

for (const text of [
  '0901234567',
  '901234567',
  '090 123 4567',
  '090.123.4567',
  '(090) 123-4567',
  '+84 90 123 4567',
  '+84 0901234567',
  '84901234567',
  '0084901234567',
  ' ０９０１２３４５６７ ',
]) {
  test(`normalises "${text}" to E.164`, () => {
    assert.equal(normalizePhone(text), '+84901234567');
  });
}

for (const text of ['', 'abc', '090123', '09012345678901', '02438251234', '+14155552671']) {
  test(`rejects "${text}"`, () => {
    assert.equal(normalizePhone(text), null);
  });
}
