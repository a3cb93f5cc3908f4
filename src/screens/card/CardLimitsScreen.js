import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { getSpentToday } from '@tich/domain/card/limits';
import { cardLimitsSchema } from '@tich/domain/schemas/card';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { MoneyField } from '../../components/MoneyField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { QueryScreen } from '../../components/QueryScreen.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useToastedRequest } from '../../hooks/useToastedRequest.js';
import { useWallets } from '../../hooks/useWallets.js';

const resolver = zodResolver(cardLimitsSchema);

function CardLimitsForm({ wallet }) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const { sendRequest, isSubmitting } = useToastedRequest('setCardLimits');
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: wallet.cardLimits,
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const { perDay } = wallet.cardLimits;
  const spentAmount = getSpentToday(wallet, new Date());

  const saveLimits = handleSubmit(async (limits) => {
    const texts = { summary: t('limits.summary', limits), successMessage: t('limits.done') };
    if (!(await sendRequest({ cardId: wallet.cardId, limits }, texts))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('limits.title')}
      footer={
        <Button
          label={t('actions.save')}
          isDisabled={!formState.isDirty}
          isLoading={isSubmitting}
          onPress={saveLimits}
        />
      }
    >
      <OfflineBanner />
      <Card title={t('limits.today')}>
        <ProgressBar
          progress={spentAmount / perDay}
          label={t('limits.spent', { spentAmount, perDay })}
        />
      </Card>
      <FormField
        control={control}
        name="perPayment"
        component={MoneyField}
        label={t('limits.perPayment')}
      />
      <FormField
        control={control}
        name="perDay"
        component={MoneyField}
        label={t('limits.perDay')}
      />
      <Banner message={t('limits.explanation')} />
    </Screen>
  );
}

export function CardLimitsScreen({ route }) {
  const { t } = useTranslation('card');
  const query = useWallets({
    select: (wallets) => wallets.find(({ id }) => id === route.params.walletId) ?? null,
  });
  return (
    <QueryScreen title={t('limits.title')} query={query}>
      {(wallet) => <CardLimitsForm wallet={wallet} />}
    </QueryScreen>
  );
}
