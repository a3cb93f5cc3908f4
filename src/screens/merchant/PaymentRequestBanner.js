import { useTranslation } from 'react-i18next';
import { maskAccountNumber } from '@tich/domain/text';
import { Banner } from '../../components/Banner.js';
import { useCountdown } from '../../hooks/useCountdown.js';

/** Tells the merchant what has become of the request that the card's holder was sent. */
export function PaymentRequestBanner({ paymentRequest }) {
  const { t } = useTranslation('merchant');
  const remainingSeconds = useCountdown(paymentRequest?.expiresAt);
  if (!paymentRequest) return null;
  const card = maskAccountNumber(paymentRequest.cardLast4);
  if (paymentRequest.status === 'declined')
    return <Banner tone="error" message={t('card.declined', { card })} />;
  if (remainingSeconds === 0)
    return <Banner tone="error" message={t('card.unanswered', { card })} />;
  return (
    <Banner
      tone="warning"
      icon="cellphone-check"
      message={t(`card.waiting.${paymentRequest.reason}`, { card })}
    />
  );
}
