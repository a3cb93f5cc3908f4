import { seedAccount } from './accountSeed.js';
import { seedBanking } from './bankingSeed.js';
import { seedBiometric } from './biometricSeed.js';
import { seedCard } from './cardSeed.js';
import { seedIdentification } from './identificationSeed.js';
import { seedMerchant } from './merchantSeed.js';
import { seedPayment } from './paymentSeed.js';

const SEED_STEPS = [
  seedAccount,
  seedPayment,
  seedMerchant,
  seedBanking,
  seedIdentification,
  seedCard,
  seedBiometric,
];

/** Runs each step through the real services. A step's result is passed on to the later ones. */
export async function seedNeighbourhood(backend) {
  const neighbourhood = {};
  for (const runStep of SEED_STEPS) {
    Object.assign(neighbourhood, await runStep(backend, neighbourhood));
  }
  return neighbourhood;
}
