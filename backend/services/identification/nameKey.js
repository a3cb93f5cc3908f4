const TONE_MARK_PATTERN = /(\u0300|\u0301|\u0303|\u0309|\u0323)(.*)/;

/** Ignores case, punctuation, and which vowel carries the tone mark: Hoà and Hòa are one name. */
export function getNameKey({ fullName }) {
  const words =
    fullName
      .normalize('NFD')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.map((word) => word.replace(TONE_MARK_PATTERN, '$2$1')).join(' ');
}
