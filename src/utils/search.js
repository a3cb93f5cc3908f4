import { splitSearchWords } from '@tich/domain/text';

/** Keeps the items whose `getText(item)` holds each word of `searchText`, ignoring accents. */
export function filterByText(items, searchText, getText) {
  const searchWords = splitSearchWords(searchText);
  return items.filter((item) => {
    const itemText = splitSearchWords(getText(item)).join(' ');
    return searchWords.every((word) => itemText.includes(word));
  });
}
