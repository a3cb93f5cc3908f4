import { QrFormatError } from './QrFormatError.js';

const HEADER_LENGTH = 4;
const MAX_VALUE_LENGTH = 99;

const countCharacters = () => 1;
const countBytes = (character) => new TextEncoder().encode(character).length;

/** Returns the values by tag, or null if a tag repeats or the last field does not end the text. */
function splitFields(characters, measureCharacter) {
  const fields = {};
  let index = 0;
  while (index < characters.length) {
    const header = /^(\d\d)(\d\d)$/.exec(characters.slice(index, index + HEADER_LENGTH).join(''));
    if (!header || header[1] in fields) return null;
    const startIndex = index + HEADER_LENGTH;
    let remainingLength = Number(header[2]);
    for (index = startIndex; remainingLength > 0 && index < characters.length; index += 1) {
      remainingLength -= measureCharacter(characters[index]);
    }
    if (remainingLength !== 0) return null;
    fields[header[1]] = characters.slice(startIndex, index).join('');
  }
  return fields;
}

/**
 * Decodes one level of EMV fields into an object keyed by tag. The standard counts lengths in
 * characters; some generators count UTF-8 bytes, which is tried second.
 */
export function decodeTlv(text) {
  const characters = Array.from(text);
  const fields = splitFields(characters, countCharacters) ?? splitFields(characters, countBytes);
  if (!fields) throw new QrFormatError('malformed');
  return fields;
}

/** Encodes `[tag, value]` pairs of ASCII text in order, omitting empty values. */
export function encodeTlv(fields) {
  return fields
    .filter(([, value]) => value)
    .map(([tag, value]) => {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new RangeError(
          `tag ${tag} must hold at most ${MAX_VALUE_LENGTH} characters, received ${value.length}`,
        );
      }
      return tag + String(value.length).padStart(2, '0') + value;
    })
    .join('');
}
