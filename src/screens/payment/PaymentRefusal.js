import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { OutcomeHeader } from '../../components/OutcomeHeader.js';
import { Screen } from '../../components/Screen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { getAdviceKeys, isUnpayable } from './refusals.js';

const REMEDY_BY_CODE = {
  insufficientBalance: { labelKey: 'home.actions.Deposit', routeName: 'Deposit' },
  walletFrozen: { labelKey: 'result.manageWallets', routeName: 'FreezeWallets' },
};

function useNextSteps(refusal, retryParams) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  if (isUnpayable(refusal) || !retryParams) {
    return [
      { label: t('result.scanAgain'), onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }) },
    ];
  }
  const retry = {
    label: t('actions.retry'),
    onPress: () => navigation.replace('ConfirmPayment', retryParams),
  };
  const remedy = REMEDY_BY_CODE[refusal.code];
  if (!remedy) return [retry];
  const openRemedy = () =>
    navigation.navigate(remedy.routeName, { walletId: retryParams.walletId });
  return [{ label: t(remedy.labelKey), onPress: openRemedy }, retry];
}

export function PaymentRefusal({ refusal, payeeName, retryParams, onDone }) {
  const { t } = useTranslation('payment');
  const { feedback } = useAdapters();
  const getErrorText = useErrorText();
  const nextSteps = useNextSteps(refusal, retryParams);
  useEffect(() => {
    feedback.vibrate('error');
  }, [feedback]);

  const footer = nextSteps.map((step, index) => (
    <Button key={step.label} variant={index === 0 ? 'primary' : 'secondary'} {...step} />
  ));
  return (
    <Screen title={t('result.title')} leading="close" onBack={onDone} footer={footer}>
      <OutcomeHeader
        status="failed"
        title={t('result.failed')}
        amount={retryParams?.amount}
        name={payeeName}
      />
      <Card role="alert">
        <AppText variant="section" align="center">
          {getErrorText(refusal)}
        </AppText>
        <AppText color="textMuted" align="center">
          {t('result.nothingTaken')}{' '}
          {t(getAdviceKeys(refusal, isUnpayable(refusal) ? 'unpayable' : 'retry'))}
        </AppText>
      </Card>
    </Screen>
  );
}
