import { comparePrints } from './comparePrints.js';
import { describePrint } from './describePrint.js';
import { extractTemplate } from './extractTemplate.js';

export const fingerprintModality = {
  format: 'phase-minutiae',
  modelVersion: '1',
  maxImageSide: 960,
  // The highest of 7,840 impostor scores among the tuning identities was about 1.5.
  threshold: 2,
  extractFeatures: (image) => ({ template: extractTemplate(image) }),
  compareFeatures: (template, features) =>
    comparePrints(describePrint(template), describePrint(features.template)),
};
