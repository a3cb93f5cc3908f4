import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { endpoints } from '../../backend/controllers/endpoints.js';
import { listCollectionIds } from '../access/listCollectionIds.js';

const ROOT_URL = new URL('../../', import.meta.url);
const RELATIVE_LINK_PATTERN = /(?<=\]\()(?![a-z]+:)[^)\s]+/g;

const listFileNames = (directory) => readdirSync(new URL(directory, ROOT_URL));

const readProse = (path) =>
  readFileSync(new URL(path, ROOT_URL), 'utf8').replace(/^```.*?^```/gms, '');

/** Returns the fragment that GitHub gives to each heading of the page at `url`. */
function listFragments(url) {
  const createSlug = (heading) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\d _-]/gu, '')
      .replaceAll(' ', '-');
  return readProse(url)
    .match(/(?<=^#+ ).*/gm)
    .map((heading) => encodeURI(`#${createSlug(heading)}`));
}

test('every relative link names a file, and a heading in it', () => {
  const pagePaths = ['./', 'docs/']
    .flatMap((directory) => listFileNames(directory).map((fileName) => directory + fileName))
    .filter((path) => path.endsWith('.md'));
  const links = pagePaths.flatMap((path) =>
    (readProse(path).match(RELATIVE_LINK_PATTERN) ?? []).map((target) => ({ path, target })),
  );
  const isBroken = ({ path, target }) => {
    const url = new URL(target, new URL(path, ROOT_URL));
    return !existsSync(url) || (url.hash !== '' && !listFragments(url).includes(url.hash));
  };
  assert.ok(links.length > pagePaths.length);
  assert.deepEqual(links.filter(isBroken), []);
});

test('docs/data-model.md has one row for each collection', async () => {
  const paths = readProse('docs/data-model.md').match(/(?<=^\| `)\w+\/[^`]+/gm);
  const countRows = (id) => paths.filter((path) => path.split('/').at(-2) === id).length;
  assert.deepEqual(
    (await listCollectionIds()).filter((id) => countRows(id) !== 1),
    [],
  );
});

test('docs/operations.md names every script and every job', () => {
  const page = readProse('docs/operations.md');
  const jobNames = Object.keys(endpoints).filter((name) => endpoints[name].kind === 'job');
  const scriptNames = listFileNames('backend/scripts/').filter((name) => name !== 'runCommand.js');
  const names = [...scriptNames, ...jobNames];
  assert.deepEqual(
    names.filter((name) => !page.includes(`\`${name}`)),
    [],
  );
});
