/** Strips Vietnamese diacritics. Unicode decomposition leaves đ and Đ, so they are mapped apart. */
export function removeAccents(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D');
}

/** Splits `text` into lower-case words without accents, for searching and comparing. */
export function splitSearchWords(text) {
  return (
    removeAccents(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function maskAccountNumber(accountNumber) {
  return `•••• ${accountNumber.slice(-4)}`;
}
