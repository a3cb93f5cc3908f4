import { AppError, isErrorCode } from '@tich/domain/errors';

const DEFAULT_MAX_INPUT_SIZE = 64 * 1024;
const MAX_INPUT_DEPTH = 8;

/** Refuses oversized input before a schema walks it. The size is characters plus one per value. */
export function checkInputSize(input, maxSize = DEFAULT_MAX_INPUT_SIZE) {
  let size = 0;
  const visitValue = (value, depth) => {
    size += typeof value === 'string' ? value.length + 1 : 1;
    if (size > maxSize || depth > MAX_INPUT_DEPTH) {
      throw new AppError(
        'inputTooLarge',
        `input must have size <= ${maxSize} and depth <= ${MAX_INPUT_DEPTH}`,
      );
    }
    if (value === null || typeof value !== 'object') return;
    const children = Array.isArray(value) ? value : Object.entries(value).flat();
    for (const child of children) visitValue(child, depth + 1);
  };
  visitValue(input, 0);
}

/** Returns `input` as `schema` parses it. The error names the field and never holds its value. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const field = path.join('.');
  const code = isErrorCode(message) ? message : 'invalidInput';
  throw new AppError(code, `${field || 'input'} is invalid: ${message}`, { field });
}
