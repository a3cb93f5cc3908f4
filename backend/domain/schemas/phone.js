import { z } from 'zod';
import { normalizePhone } from '../phone.js';

// Apart from `common.js`, so that a payment's cold start does not load libphonenumber.
export const phoneSchema = z
  .string('invalidPhone')
  .max(40, 'invalidPhone')
  .transform(normalizePhone)
  .pipe(z.string('invalidPhone'));
