import { zodResolver } from '@hookform/resolvers/zod';
import { payParamsSchema } from '@tich/domain/schemas/payment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { WalletPicker } from '../../components/WalletPicker.js';
import { useAuthorizedRequest } from '../../hooks/useAuthorizedRequest.js';

const AMOUNT_PRESETS = [50_000, 100_000, 200_000, 500_000];
const resolver = zodResolver(payParamsSchema.pick({ amount: true }));

/** Moves money between two of `wallets`, at first into `walletId`. */
export function MoveMoneyForm({ wallets, walletId, onMoved }) {
  const { t } = useTranslation('card');
  const { submit, isSubmitting } = useAuthorizedRequest('pay');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { amount: null } });
  const [refusal, setRefusal] = useState(null);
  const [[sourceId, targetId], setWalletIds] = useState([
    wallets.find(({ id }) => id !== walletId).id,
    walletId,
  ]);

  const swapWallets = () => setWalletIds([targetId, sourceId]);
  const selectWallets = (...walletIds) =>
    walletIds[0] === walletIds[1] ? swapWallets() : setWalletIds(walletIds);

  const moveMoney = handleSubmit(async ({ amount }) => {
    const target = { type: 'wallet', walletId: targetId };
    const answer = await submit(
      { walletId: sourceId, target, amount, total: amount },
      { summary: t('move.summary', { amount }) },
    );
    setRefusal(answer.refusal);
    if (answer.state === 'succeeded') onMoved(answer.result);
  });

  const footer = (
    <>
      <ErrorBanner error={refusal} />
      <Button label={t('move.submit')} isLoading={isSubmitting} onPress={moveMoney} />
    </>
  );
  return (
    <Screen title={t('move.title')} footer={footer}>
      <OfflineBanner />
      <Card>
        <FormField
          control={control}
          name="amount"
          component={AmountField}
          presets={AMOUNT_PRESETS}
        />
      </Card>
      <SectionHeader
        title={t('move.from')}
        action={{ label: t('move.swap'), onPress: swapWallets }}
      />
      <WalletPicker
        label={t('move.from')}
        wallets={wallets}
        value={sourceId}
        onChange={(id) => selectWallets(id, targetId)}
      />
      <SectionHeader title={t('move.to')} />
      <WalletPicker
        label={t('move.to')}
        wallets={wallets}
        value={targetId}
        onChange={(id) => selectWallets(sourceId, id)}
      />
      <AppText variant="caption" align="center">
        {t('move.noFee')}
      </AppText>
    </Screen>
  );
}
