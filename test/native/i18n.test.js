jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

/** Loads the module afresh, on a phone with `languageCodes` and, as under Hermes, no plural rules. */
function startI18n(languageCodes) {
  jest.resetModules();
  delete Intl.PluralRules;
  require('expo-localization').getLocales.mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );
  return { ...require('../../src/i18n/i18n.js'), i18n: require('react-i18next').getI18n() };
}

test("starts in the phone's first supported language, or in Vietnamese", () => {
  expect(startI18n(['fr', 'en', 'vi']).i18n.language).toBe('en');
  expect(startI18n(['ko']).i18n.language).toBe('vi');
});

test("restores the user's choice over the phone's language", async () => {
  const { i18n, changeLanguage, restoreLanguage } = startI18n(['vi']);
  await changeLanguage('en');
  await i18n.changeLanguage('vi');
  await restoreLanguage();
  expect(i18n.language).toBe('en');
});

test('selects plural forms in both languages', () => {
  const { i18n } = startI18n(['vi']);
  expect(i18n.t('merchant:takings.count', { count: 1 })).toBe('1 giao dịch');
  expect(i18n.t('merchant:takings.count', { count: 1, lng: 'en' })).toBe('1 payment');
});

test('logs an error for a missing key', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  startI18n(['vi']).i18n.t('merchant:absent');
  expect(logError).toHaveBeenCalledWith('Missing translation merchant:absent in vi');
  logError.mockRestore();
});
