import { splitSearchWords } from './text.js';

const MAX_TOKEN_LENGTH = 24;
// Characters after z, which give the alphabet's order: a ă â, d đ, e ê, o ô ơ, u ư.
const SORT_TEXT_BY_CHARACTER = { đ: 'd{', '\u0306': '{', '\u0302': '|', '\u031B': '}' };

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

/** Orders names as a Vietnamese register does: by given name, then by the rest. */
function createSortName(fullName) {
  const words = fullName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, (character) => SORT_TEXT_BY_CHARACTER[character] ?? '')
    .split(' ');
  return [words.at(-1), ...words.slice(0, -1)].join(' ');
}

/** Returns the fields by which members are searched and sorted. */
export function createMemberIndexFields({ fullName, memberCode, phone }) {
  const words = splitSearchWords(fullName);
  const namePhrases = words.map((_word, index) => words.slice(index).join(' '));
  const phrases = [...namePhrases, memberCode, phone].filter(Boolean);
  return {
    sortName: createSortName(fullName),
    searchTokens: [...new Set(phrases.flatMap(listPhrasePrefixes))],
  };
}
