import { MAX_IMAGE_BYTE_COUNT } from '@tich/domain/biometrics';

/** The settings of an endpoint that receives a capture: room for it in base64, and for the models. */
export const BIOMETRIC_ENDPOINT = {
  maxInputSize: 1.5 * MAX_IMAGE_BYTE_COUNT,
  options: { memory: '1GiB' },
};
