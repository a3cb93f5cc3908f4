// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '@tich/domain/schemas/common';
import { createFormatters } from '../utils/format.js';
import { createNamespaces } from './createNamespaces.js';
import { englishFiles } from './en/files.js';
import { vietnameseFiles } from './vi/files.js';

const LANGUAGE_STORAGE_KEY = 'tich.language';
const DEFAULT_LANGUAGE = 'vi';

/** The formats that a translation can name, as in `{{amount, money}}`. */
const FORMATTER_NAME_BY_FORMAT = {
  money: 'formatMoney',
  number: 'formatNumber',
  time: 'formatTime',
  date: 'formatDate',
  dateTime: 'formatDateTime',
};

function getDeviceLanguage() {
  const locale = getLocales().find(({ languageCode }) => LANGUAGES.includes(languageCode));
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: createNamespaces(englishFiles), vi: createNamespaces(vietnameseFiles) },
  lng: getDeviceLanguage(),
  fallbackLng: false,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing translation ${namespace}:${key} in ${i18n.language}`),
});

for (const [format, formatterName] of Object.entries(FORMATTER_NAME_BY_FORMAT)) {
  i18n.services.formatter.add(format, (value, language) =>
    createFormatters(language)[formatterName](value),
  );
}

/** Applies the language that the user chose earlier, if any, over the device's. */
export async function restoreLanguage() {
  const language = await AsyncStorage.getItem(LANGUAGE_STORAGE_KEY);
  if (LANGUAGES.includes(language)) await i18n.changeLanguage(language);
}

export async function changeLanguage(language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
}
