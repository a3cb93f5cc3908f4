import { useErrorText } from '../hooks/useErrorText.js';
import { Banner } from './Banner.js';

/** Shows the sentence for `error`, or nothing without one. */
export function ErrorBanner({ error, action }) {
  const getErrorText = useErrorText();
  return error ? <Banner tone="error" message={getErrorText(error)} action={action} /> : null;
}
