import { createContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from '../components/Toast.js';
import { useErrorText } from '../hooks/useErrorText.js';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 80;

export const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const getErrorText = useErrorText();
  const [toast, setToast] = useState(null);

  const toasts = useMemo(() => {
    const showToast = (message, options) =>
      setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, options }));
    return { showToast, showError: (error) => showToast(getErrorText(error), { tone: 'error' }) };
  }, [getErrorText]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast key={toast.id} message={toast.message} {...toast.options} />}
    </ToastContext>
  );
}
