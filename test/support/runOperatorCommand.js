import { execaNode } from 'execa';
import { createDevEnvironment } from '../../dev/backend/environment.js';

/** Runs a file of `backend/scripts/` on the project of `backend`. It resolves on any exit code. */
export function runOperatorCommand({ sms, bank, projectId }, fileName, operands) {
  const env = {
    ...createDevEnvironment({ smsUrl: sms.url, bankUrl: bank.url }),
    GCLOUD_PROJECT: projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId }),
  };
  const scriptUrl = new URL(`../../backend/scripts/${fileName}`, import.meta.url);
  return execaNode(scriptUrl, operands, { env, reject: false, nodeOptions: [] });
}
