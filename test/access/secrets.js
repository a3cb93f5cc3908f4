import { createDevEnvironment } from '../../dev/backend/environment.js';

const SECRET_PATTERNS = {
  'a virtual account number': /TICH\d{15}/,
  'a bank account or phone number': /(?<![\w.])\d{10,14}(?![\w.])/,
  'a key, a signature or an image': /[A-Za-z0-9+/]{32,}/,
};
const SECRET_SETTING_PATTERN = /PASSWORD|SECRET|KEY/;

/** Returns a description of each secret that the `text` of an error or a log entry holds. */
export function findSecrets({ owner, stranger, oneTimeCode, linkConfirmation }, text) {
  const settings = Object.entries(createDevEnvironment({}))
    .filter(([name, value]) => SECRET_SETTING_PATTERN.test(name) && text.includes(value))
    .map(([name]) => name);
  const codes = [owner.pin, stranger.pin, oneTimeCode, linkConfirmation.code];
  const patterns = {
    ...SECRET_PATTERNS,
    'a PIN or a code': new RegExp(`\\b(${codes.join('|')})\\b`),
  };
  return [...settings, ...Object.keys(patterns).filter((name) => patterns[name].test(text))];
}
