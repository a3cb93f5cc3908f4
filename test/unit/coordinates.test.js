import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from '../../src/utils/coordinates.js';

const POSITION = { lat: 21.0285, lng: 105.8542 };

test('reads coordinates with a decimal point or a decimal comma', () => {
  const texts = [
    formatCoordinates(POSITION),
    '21.0285,105.8542',
    ' (21.0285 105.8542) ',
    '21,0285, 105,8542',
  ];
  for (const text of texts) assert.deepEqual(parseCoordinates(text), POSITION, text);
});

test('refuses text that is not a pair of decimal degrees', () => {
  for (const text of ['', '21.0285', '21,0285', '12 Hàng Bạc', '21.0, 105.8, 3.0']) {
    assert.equal(parseCoordinates(text), null, text);
  }
});
