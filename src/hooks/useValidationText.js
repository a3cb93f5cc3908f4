import { useTranslation } from 'react-i18next';

/** Returns a function from a field's error, whose message is a schema's key, to its sentence. */
export function useValidationText() {
  const { t } = useTranslation();
  return (fieldError) => {
    if (!fieldError) return undefined;
    const { message } = fieldError;
    return t([`validation:${message}`, `errors:${message}`, 'validation:invalid']);
  };
}
