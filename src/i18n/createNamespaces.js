/**
 * Returns the i18next namespaces of one language: one per translation file, plus `errors` and
 * `validation`, which gather those groups from every file.
 */
export function createNamespaces(filesByName) {
  const mergeGroup = (groupName) =>
    Object.assign({}, ...Object.values(filesByName).map((file) => file[groupName]));
  return { ...filesByName, errors: mergeGroup('errors'), validation: mergeGroup('validation') };
}
