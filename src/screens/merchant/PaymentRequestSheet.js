import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateFee } from '@tich/domain/fees';
import { maskAccountNumber } from '@tich/domain/text';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ListRow } from '../../components/ListRow.js';
import { OrderLines } from '../../components/OrderLines.js';
import { Sheet } from '../../components/Sheet.js';
import { StatusPill } from '../../components/StatusPill.js';
import { CATEGORY_ICONS } from '../../constants/icons.js';
import { RequestPromptContext } from '../../context/RequestPromptContext.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToast } from '../../hooks/useToast.js';
import { ConfirmButton } from '../payment/ConfirmButton.js';

/** Asks a card's holder to approve a merchant's charge. Closing the sheet declines it. */
export function PaymentRequestSheet({ paymentRequest, remainingSeconds, onHandled }) {
  const { t } = useTranslation('merchant');
  const { formatMoney, formatFeeRate, formatDuration } = useFormat();
  const navigation = useNavigation();
  const { feedback } = useAdapters();
  const { showError } = useToast();
  const { submit, isSubmitting } = useAuthorizedRequest('approvePaymentRequest');
  // An approval would replace another request's prompt, such as "Checking status", before its answer.
  const isOtherRequestRunning = useContext(RequestPromptContext) !== null && !isSubmitting;
  const decline = useCallableMutation('declinePaymentRequest', { onError: showError });
  const { id: paymentRequestId, amount, point, lines, cardLast4 } = paymentRequest;
  const fee = calculateFee(amount, 'payment');
  const total = amount + fee;

  useEffect(() => {
    feedback.vibrate('warning');
  }, [feedback]);

  const handleApprove = async () => {
    const summary = t('approval.summary', { total, name: point.name });
    const answer = await submit({ paymentRequestId, total }, { summary });
    if (answer.state === 'cancelled') return;
    onHandled();
    navigation.navigate('PaymentResult', { answer, payeeName: point.name });
  };
  const handleDecline = () => {
    decline.mutate({ paymentRequestId });
    onHandled();
  };

  const footer = (
    <>
      <ConfirmButton
        label={t('approval.approve', { total })}
        isLoading={isSubmitting}
        onPress={handleApprove}
      />
      <Button
        variant="dangerText"
        label={t('approval.decline')}
        isDisabled={isSubmitting}
        onPress={handleDecline}
      />
    </>
  );

  return (
    <Sheet
      isVisible={!isOtherRequestRunning}
      title={t('approval.title')}
      onClose={isSubmitting ? undefined : handleDecline}
      footer={footer}
    >
      <ListRow
        icon={CATEGORY_ICONS[point.category]}
        tone="accent"
        title={point.name}
        subtitle={point.address}
        trailing={
          <StatusPill
            tone="warning"
            icon="timer-outline"
            label={formatDuration(remainingSeconds)}
          />
        }
      />
      <AppText variant="caption">{t('approval.explanation')}</AppText>
      <OrderLines lines={lines}>
        {lines.length === 0 && <DetailRow label={t('fields.amount')} value={formatMoney(amount)} />}
        <DetailRow
          label={t('approval.fee', { rate: formatFeeRate('payment') })}
          value={formatMoney(fee)}
        />
        <DetailRow label={t('walletKinds.card')} value={maskAccountNumber(cardLast4)} />
        <DetailRow isTotal label={t('total')} value={formatMoney(total)} />
      </OrderLines>
    </Sheet>
  );
}
