import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { createDigits } from '../../backend/utils/ids.js';

export const DEVICE_ID = 'device1';

/** Loads `firestore.rules` into a project of its own in the Firestore emulator. */
export async function startRulesEnvironment(projectId = `demo-rules-${createDigits(12)}`) {
  // The SDK logs each denial, which these tests expect.
  setLogLevel('silent');
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });

  /** Writes `{ path: fields }` as the server would. */
  const writeDocuments = (fieldsByPath) =>
    environment.withSecurityRulesDisabled((context) => {
      const database = context.firestore();
      return Promise.all(
        Object.entries(fieldsByPath).map(([path, fields]) => setDoc(doc(database, path), fields)),
      );
    });

  /** Returns a client's Firestore for a token with exactly these claims. */
  const connectWithClaims = (uid, claims) =>
    environment.authenticatedContext(uid, claims).firestore();

  /** Writes an active user on a registered device, and returns that user's Firestore. */
  async function connectAsUser(uid, { roles = ['payer'], ...userFields } = {}) {
    const devices = { [DEVICE_ID]: { name: 'Pixel 9', publicKey: null } };
    await writeDocuments({
      [`users/${uid}`]: {
        fullName: uid,
        language: 'vi',
        status: 'active',
        roles,
        devices,
        ...userFields,
      },
    });
    return connectWithClaims(uid, { deviceId: DEVICE_ID, roles });
  }

  return {
    writeDocuments,
    connectWithClaims,
    connectAsUser,
    connectSignedOut: () => environment.unauthenticatedContext().firestore(),
    stop: () => environment.cleanup(),
  };
}
