import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Receipt } from '../../components/Receipt.js';
import { Screen } from '../../components/Screen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useImageExport } from '../../hooks/useImageExport.js';
import { useSettlingTransaction } from '../../hooks/useTransaction.js';

const HAPTIC_BY_STATUS = { succeeded: 'success', pending: 'warning', failed: 'error' };

/** The Result screen of an accepted request, whose `result` is `{ transaction, balance }`. */
export function PaymentReceipt({ result, onDone }) {
  const { t } = useTranslation('payment');
  const { feedback } = useAdapters();
  const transaction = useSettlingTransaction(result.transaction);
  const { status, reference } = transaction;
  useEffect(() => {
    feedback.vibrate(HAPTIC_BY_STATUS[status]);
  }, [feedback, status]);

  // The picture is taken after a render without the balance, which is not the payee's business.
  const { viewRef, shareImage } = useImageExport(`tich-${reference}`);
  const [isSharing, setIsSharing] = useState(false);
  const shareReceipt = useEffectEvent(() => shareImage().then(() => setIsSharing(false)));
  useEffect(() => {
    if (isSharing) requestAnimationFrame(() => shareReceipt());
  }, [isSharing]);

  const footer = (
    <>
      {status === 'succeeded' && (
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('result.share')}
          isLoading={isSharing}
          onPress={() => setIsSharing(true)}
        />
      )}
      <Button label={t('actions.done')} onPress={onDone} />
    </>
  );
  return (
    <Screen title={t('result.title')} leading="none" footer={footer}>
      <Receipt
        ref={viewRef}
        transaction={transaction}
        balance={isSharing || status === 'failed' ? undefined : result.balance}
      />
    </Screen>
  );
}
