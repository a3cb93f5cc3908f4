import { useTranslation } from 'react-i18next';
import { changeLanguage } from '../i18n/i18n.js';

export function useLanguage() {
  const { i18n } = useTranslation();
  return { language: i18n.language, changeLanguage };
}
