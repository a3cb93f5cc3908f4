import { AppError } from '@tich/domain/errors';

/** Resolves to `{ value }`, or to `{ error }` if `step` throws an AppError. Others propagate. */
export async function captureRefusal(step) {
  try {
    return { value: await step() };
  } catch (error) {
    if (error instanceof AppError) return { error };
    throw error;
  }
}
