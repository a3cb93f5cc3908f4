export async function readCollection({ store }, collection) {
  const documents = [];
  for await (const document of store.iterate({ collection })) documents.push(document);
  return documents;
}

export function countBy(items, getKey) {
  const counts = new Map();
  for (const key of items.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
