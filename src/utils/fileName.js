import { splitSearchWords } from '@tich/domain/text';

const MAX_STEM_LENGTH = 100;

/** Returns a safe ASCII file name from `name`, which may hold a user's text or the extension. */
export function createFileName(name, extension) {
  const words = splitSearchWords(name);
  if (words.at(-1) === extension) words.pop();
  return `${words.join('-').slice(0, MAX_STEM_LENGTH) || 'tich'}.${extension}`;
}
