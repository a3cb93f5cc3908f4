import { splitSearchWords } from './text.js';

const MAX_TOKEN_LENGTH = 24;

/** Returns the token that finds the members whose name, code or number has `text` at a word. */
export function createMemberSearchToken(text) {
  return splitSearchWords(text.replace(/^\s*\+84/, '0'))
    .join('')
    .slice(0, MAX_TOKEN_LENGTH);
}

function listPhrasePrefixes(phrase) {
  const token = createMemberSearchToken(phrase);
  return Array.from(token, (_character, index) => token.slice(0, index + 1));
}

/** Returns the fields by which members are searched, and sorted by given name as in Vietnam. */
export function createMemberIndexFields({ fullName, memberCode, phone }) {
  const words = splitSearchWords(fullName);
  const namePhrases = words.map((_word, index) => words.slice(index).join(' '));
  const phrases = [...namePhrases, memberCode, phone].filter(Boolean);
  return {
    sortName: [...words.slice(-1), ...words.slice(0, -1)].join(' '),
    searchTokens: [...new Set(phrases.flatMap(listPhrasePrefixes))],
  };
}
