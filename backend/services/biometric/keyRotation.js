import { outdatedTemplateSecretsQuery } from '@tich/domain/queries/biometric';
import { unwrapTemplateKey, wrapTemplateKey } from './templateCipher.js';

const BATCH_SIZE = 100;

/** Wraps every template key under the current master key, and returns how many changed. */
export async function rewrapTemplateKeys(context) {
  const { currentVersion } = context.secrets.templateMasterKeys;
  const rewrapBatch = async (transaction) => {
    const secrets = await transaction.query(
      outdatedTemplateSecretsQuery,
      { currentVersion },
      { limit: BATCH_SIZE },
    );
    for (const secret of secrets) {
      const key = unwrapTemplateKey(context, secret);
      transaction.update(secret.path, wrapTemplateKey(context, secret, key));
    }
    return secrets.length;
  };

  let totalCount = 0;
  let batchCount;
  do {
    batchCount = await context.store.runTransaction(rewrapBatch);
    totalCount += batchCount;
  } while (batchCount === BATCH_SIZE);
  return totalCount;
}
