import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestRecovery } from '../../hooks/useRequestRecovery.js';
import { useToast } from '../../hooks/useToast.js';

const TONE_BY_STATE = {
  succeeded: 'success',
  pending: 'warning',
  refused: 'error',
  cancelled: 'warning',
};

/** Tells the user what became of each request that was in flight when the app last closed. */
export function RecoveryListener() {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { data: outcomes } = useRequestRecovery();

  const showOutcome = useEffectEvent(({ action, answer }) => {
    if (action === 'pay' && answer.state !== 'cancelled') {
      navigation.navigate('PaymentResult', { answer });
    } else {
      const key = action === 'pay' ? 'paymentCancelled' : answer.state;
      showToast(t(`recovery.${key}`), { tone: TONE_BY_STATE[answer.state] });
    }
  });
  useEffect(() => outcomes?.forEach((outcome) => showOutcome(outcome)), [outcomes]);
  return null;
}
