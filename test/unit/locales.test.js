import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { test } from 'node:test';
import { STATUS_BY_ERROR_CODE } from '@tich/domain/errors';
import { LANGUAGES } from '@tich/domain/schemas/common';
import { createNamespaces } from '../../src/i18n/createNamespaces.js';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);
const SHARED_GROUPS = ['errors', 'validation'];

function readTranslationFiles(language) {
  const directory = new URL(`i18n/${language}/`, SOURCE_DIRECTORY);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]),
  );
}

/** Returns a `[dotted key, text]` entry per string in `node`. */
function listTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => listTexts(child, [...path, name]));
}

const listPlaceholders = (text) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();

const filesByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, readTranslationFiles(language)]),
);
// Vietnamese has no singular form.
const englishTexts = new Map(
  listTexts(filesByLanguage.en).filter(([key]) => !key.endsWith('_one')),
);
const vietnameseTexts = new Map(listTexts(filesByLanguage.vi));

test('both languages have the same keys', () => {
  const listMissingKeys = (texts, otherTexts) =>
    [...otherTexts.keys()].filter((key) => !texts.has(key));
  assert.deepEqual(
    {
      vi: listMissingKeys(vietnameseTexts, englishTexts),
      en: listMissingKeys(englishTexts, vietnameseTexts),
    },
    { vi: [], en: [] },
  );
});

test('both languages interpolate the same values in the same formats', () => {
  const differingKeys = [...englishTexts]
    .filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !==
        String(listPlaceholders(vietnameseTexts.get(key) ?? text)),
    )
    .map(([key]) => key);
  assert.deepEqual(differingKeys, []);
});

test('every English plural has a singular', () => {
  const keys = listTexts(filesByLanguage.en).map(([key]) => key);
  const lacksSingular = (key) =>
    key.endsWith('_other') && !keys.includes(key.replace(/_other$/, '_one'));
  assert.deepEqual(keys.filter(lacksSingular), []);
});

test('every key that the source spells out has a translation', () => {
  const keys = new Set(
    listTexts(createNamespaces(filesByLanguage.en)).map(([key]) =>
      key.replace(/(_\w+|\.\d+)$/, ''),
    ),
  );
  const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((path) =>
    path.endsWith('.js'),
  );
  const missingKeys = sourcePaths.flatMap((path) => {
    const source = readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8');
    // A file that is handed `t` may get it with any namespace.
    const namespaces = source.includes('useTranslation(')
      ? ['common', ...(source.match(/(?<=useTranslation\(')\w+/g) ?? [])]
      : Object.keys(filesByLanguage.en);
    const isTranslated = (key) =>
      key.includes(':')
        ? keys.has(key.replace(':', '.'))
        : namespaces.some((name) => keys.has(`${name}.${key}`));
    const usedKeys = source.match(/(?<=\bt\(\s*')[\w.:]+(?=')/g) ?? [];
    return usedKeys.filter((key) => !isTranslated(key)).map((key) => `${path}: ${key}`);
  });
  assert.deepEqual(missingKeys, []);
});

for (const [language, files] of Object.entries(filesByLanguage)) {
  test(`every error code has a sentence in ${language}`, () => {
    const { errors } = createNamespaces(files);
    assert.deepEqual(
      Object.keys(STATUS_BY_ERROR_CODE).filter((code) => !errors[code]),
      [],
    );
  });

  test(`no two ${language} files define the same error or validation key`, () => {
    for (const groupName of SHARED_GROUPS) {
      const keys = Object.values(files).flatMap((file) => Object.keys(file[groupName] ?? {}));
      assert.deepEqual(
        keys.filter((key, index) => keys.indexOf(key) !== index),
        [],
      );
    }
  });

  test(`every ${language} text is non-empty and in composed Unicode`, () => {
    assert.deepEqual(
      listTexts(files).filter(([, text]) => !text.trim() || text !== text.normalize('NFC')),
      [],
    );
  });
}

test('a Vietnamese open syllable has its tone mark on the first vowel: khóa, not khoá', () => {
  const secondVowelTone = /(o[àáảãạèéẻẽẹ]|(?<!q)u[ỳýỷỹỵ])(?!\p{L})/iu;
  assert.deepEqual(
    listTexts(filesByLanguage.vi).filter(([, text]) => secondVowelTone.test(text)),
    [],
  );
});
