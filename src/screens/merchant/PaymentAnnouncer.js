import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useIncomingPayments } from '../../hooks/useIncomingPayments.js';
import { useSpeechPreference } from '../../hooks/useSpeechPreference.js';
import { useToast } from '../../hooks/useToast.js';

export function PaymentAnnouncer({ wallet }) {
  const { t, i18n } = useTranslation('merchant');
  const { feedback } = useAdapters();
  const { showToast } = useToast();
  const [isSpeechOn] = useSpeechPreference();

  useIncomingPayments(wallet, ({ amount, counterparty }) => {
    showToast(t('announcement.shown', { amount, name: counterparty }));
    feedback.vibrate('success');
    // The spoken amount has no group separators, which a voice may read as a decimal point.
    if (isSpeechOn) feedback.speak(t('announcement.spoken', { amount }), i18n.language);
  });

  return null;
}
