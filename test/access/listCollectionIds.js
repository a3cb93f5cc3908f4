import { readFile, readdir } from 'node:fs/promises';

const ROOT_URL = new URL('../../', import.meta.url);
const SOURCE_DIRECTORIES = ['services', 'jobs', 'middleware', 'controllers', 'domain/queries'];
// A segment of a path in a template, as in `wallets/${id}` and `${pointPath}/codes/poster`, and a
// query's collection.
const SOURCE_PATTERN = /(?:`|\}\/)([a-z]\w+)\/(?=\$\{|\w+`)|collection(?:Group)?: '(\w+)'/g;
const RULES_PATTERN = /match \/(?!databases)(\w+)\//g;

async function findMatches(url, pattern) {
  const matches = (await readFile(url, 'utf8')).matchAll(pattern);
  return [...matches].map(([, ...groups]) => groups.find(Boolean));
}

/** Returns the id of each collection that the rules or the backend's source name. */
export async function listCollectionIds() {
  const ids = await findMatches(new URL('firestore.rules', ROOT_URL), RULES_PATTERN);
  for (const directory of SOURCE_DIRECTORIES) {
    const directoryUrl = new URL(`backend/${directory}/`, ROOT_URL);
    const fileNames = await readdir(directoryUrl, { recursive: true });
    for (const fileName of fileNames.filter((name) => name.endsWith('.js'))) {
      ids.push(...(await findMatches(new URL(fileName, directoryUrl), SOURCE_PATTERN)));
    }
  }
  return ids;
}
