import { existsSync } from 'node:fs';

const FEATURES = [
  'account',
  'payment',
  'merchant',
  'banking',
  'identification',
  'card',
  'biometric',
];

/** Runs each step through the real services. A step's result is passed on to the later ones. */
export async function seedNeighbourhood(backend) {
  const neighbourhood = {};
  for (const feature of FEATURES) {
    const moduleUrl = new URL(`${feature}Seed.js`, import.meta.url);
    if (!existsSync(moduleUrl)) continue;
    const seed = (await import(moduleUrl))[`seed${feature[0].toUpperCase()}${feature.slice(1)}`];
    Object.assign(neighbourhood, await seed(backend, neighbourhood));
  }
  return neighbourhood;
}
