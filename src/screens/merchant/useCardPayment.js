import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createTillScope } from '@tich/domain/card/tapScopes';
import { calculateFee } from '@tich/domain/fees';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';
import { useCallableMutation } from '../../hooks/useCallableMutation.js';
import { useCardTap } from '../../hooks/useCardTap.js';
import { useBiometricProof } from '../biometric/useBiometricProof.js';
import { CardTapSheet } from '../card/CardTapSheet.js';

/**
 * Takes a card for `order`: by `takeCard`, or when `cardPayload`, a route param, brings a printed
 * code. The screen renders `prompts`, and learns of a success from the order's own status.
 */
export function useCardPayment({ id: orderId, total: amount }, cardPayload) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  const { feedback } = useAdapters();
  const cardTap = useCardTap();
  const { createCardProof, prompt } = useBiometricProof();
  const charge = useAuthorizedRequest('chargeCard');
  const [error, setError] = useState(null);
  const scope = createTillScope(orderId);
  const total = amount + calculateFee(amount, 'payment');

  const showFailure = (failure) => {
    feedback.vibrate('error');
    setError(failure);
  };
  const start = useCallableMutation('startCardPayment', {
    onMutate: () => setError(null),
    onError: showFailure,
  });

  const chargeCard = async (reading) => {
    const createProof = createCardProof({ scope, reading });
    const { refusal } = await charge.submit({ orderId, total }, { createProof });
    if (refusal) showFailure(refusal);
  };
  const takeCard = async () => {
    const reading = await cardTap.readTap(scope, { readsTemplates: true });
    if (!reading) return;
    const onSuccess = ({ nextStep }) => nextStep === 'match' && chargeCard(reading);
    start.mutate({ orderId, tap: reading.tap }, { onSuccess });
  };

  const sendPrintedCode = useEffectEvent((payload) => {
    navigation.setParams({ cardPayload: undefined });
    start.mutate({ orderId, payload });
  });
  useEffect(() => {
    if (cardPayload) sendPrintedCode(cardPayload);
  }, [cardPayload]);

  const prompts = (
    <>
      <CardTapSheet cardTap={cardTap} title={t('card.customerPays', { total })} />
      {prompt}
    </>
  );
  return { takeCard, error, isBusy: start.isPending || charge.isSubmitting, prompts };
}
