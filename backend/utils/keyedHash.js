import { createHmac } from 'node:crypto';

/** Returns the HMAC-SHA256 of `parts` under the server's key. The first part names the use. */
export function computeKeyedHash({ secrets }, ...parts) {
  return createHmac('sha256', secrets.credentialHashKey).update(JSON.stringify(parts)).digest();
}
