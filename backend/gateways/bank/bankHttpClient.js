import { AppError } from '@tich/domain/errors';
import { createSignatureHeaders } from './bankSignature.js';

// Shorter than the 10 s after which the app shows "Checking status". A timeout loses nothing: the
// transfer stays pending, and its outcome arrives by webhook or by the settlement job.
const TIMEOUT_MS = 8_000;

const ERROR_CODE_BY_BANK_CODE = new Map([
  ['accountNotFound', 'bankAccountNotFound'],
  ['noRoute', 'schemeNotPayable'],
  ['linkDeclined', 'bankLinkDeclined'],
  ['wrongCode', 'bankCodeWrong'],
  ['codeExpired', 'bankCodeExpired'],
]);

/**
 * Returns `sendRequest(method, path, { body, schema, errorDetails })`, which signs a request and
 * resolves to the answer as `schema` parses it. Any answer that the contract does not define, and
 * no answer at all, rejects with `bankUnavailable`: the bank may or may not have acted.
 */
export function createBankHttpClient({ settings, secrets }) {
  async function exchangeJson(method, path, body) {
    const message = { scope: `${method} ${path}`, body: body ? JSON.stringify(body) : '' };
    try {
      const response = await fetch(settings.bankUrl.replace(/\/$/, '') + path, {
        method,
        headers: {
          'content-type': 'application/json',
          'x-partner-id': settings.bankPartnerId,
          ...createSignatureHeaders(secrets.bankApiSecret, message),
        },
        body: message.body || undefined,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return { status: response.status, json: await response.json() };
    } catch (error) {
      throw new AppError('bankUnavailable', `the bank must answer JSON, received ${error.name}`);
    }
  }

  return async function sendRequest(method, path, { body, schema, errorDetails }) {
    const { status, json } = await exchangeJson(method, path, body);
    const errorCode = status === 422 && ERROR_CODE_BY_BANK_CODE.get(json?.code);
    if (errorCode) throw new AppError(errorCode, `the bank refused: ${json.code}`, errorDetails);
    if (status !== 200) {
      throw new AppError('bankUnavailable', `the bank must answer 200, received ${status}`);
    }
    const { data, error } = schema.safeParse(json);
    if (error) {
      const field = error.issues[0].path.join('.');
      throw new AppError('bankUnavailable', `the bank's answer has an invalid field "${field}"`);
    }
    return data;
  };
}
