import { outdatedTemplateSecretsQuery } from '@tich/domain/queries/biometric';
import { changeMatches } from '../../store/batches.js';
import { unwrapTemplateKey, wrapTemplateKey } from './templateCipher.js';

/** Wraps every template key under the current master key, and returns how many changed. */
export function rewrapTemplateKeys(context) {
  const { currentVersion } = context.secrets.templateMasterKeys;
  function rewrapKey(transaction, secret) {
    const key = unwrapTemplateKey(context, secret);
    transaction.update(secret.path, wrapTemplateKey(context, secret, key));
  }
  return changeMatches(context.store, outdatedTemplateSecretsQuery, { currentVersion }, rewrapKey);
}
