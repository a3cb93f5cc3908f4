import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { calculateOrderTotal } from '@tich/domain/orders';
import { amountSchema } from '@tich/domain/schemas/common';
import { orderLinesSchema } from '@tich/domain/schemas/merchant';
import { AmountField } from '../../components/AmountField.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormField } from '../../components/FormField.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useCreateOrder } from '../../hooks/useOrders.js';
import { useValidationText } from '../../hooks/useValidationText.js';
import { BLANK_LINE, OrderLinesEditor } from './OrderLinesEditor.js';

// Each mode validates and sends only its own field. The other keeps what was typed.
const orderFormSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('lines'), lines: orderLinesSchema }),
  z.object({ mode: z.literal('amount'), amount: amountSchema }),
]);

function LinesTotal({ control, showsError }) {
  const { t } = useTranslation('merchant');
  const { formatMoney } = useFormat();
  const getValidationText = useValidationText();
  const lines = useWatch({ control, name: 'lines' });
  const totalIssue =
    showsError &&
    orderLinesSchema.safeParse(lines).error?.issues.find(({ path }) => path.length === 0);
  return (
    <>
      <DetailRow isTotal label={t('total')} value={formatMoney(calculateOrderTotal(lines))} />
      {totalIssue && <Banner tone="error" message={getValidationText(totalIssue)} />}
    </>
  );
}

/** With `cardPayload`, a card's printed code, the new order is sent to its holder to approve. */
export function NewOrderScreen({ route, navigation }) {
  const { t } = useTranslation('merchant');
  const { pointId, cardPayload, mode: initialMode = 'lines' } = route.params;
  const form = useForm({
    resolver: zodResolver(orderFormSchema),
    defaultValues: { mode: initialMode, lines: [BLANK_LINE], amount: null },
  });
  const { control, formState } = form;
  const { field: modeField } = useController({ control, name: 'mode' });
  const { allowLeaving } = useDiscardGuard(
    Boolean(formState.dirtyFields.lines || formState.dirtyFields.amount),
  );
  const creation = useCreateOrder();
  const hasLines = modeField.value === 'lines';

  const showOrder = (order) => {
    allowLeaving();
    navigation.replace('Order', { orderId: order.id, cardPayload });
  };
  const handleCreate = form.handleSubmit(({ lines, amount }) =>
    creation.mutate({ pointId, lines, amount }, { onSuccess: showOrder }),
  );

  const footer = (
    <>
      {hasLines && <LinesTotal control={control} showsError={formState.isSubmitted} />}
      <ErrorBanner error={creation.error} />
      <Button
        icon="qrcode"
        label={t('newOrder.create')}
        isLoading={creation.isPending}
        onPress={handleCreate}
      />
    </>
  );
  return (
    <Screen title={t('newOrder.title')} footer={footer}>
      <OfflineBanner />
      {cardPayload && <Banner icon="credit-card-outline" message={t('newOrder.forCard')} />}
      <SegmentedControl
        options={['lines', 'amount'].map((value) => ({
          value,
          label: t(`newOrder.modes.${value}`),
        }))}
        value={modeField.value}
        onChange={modeField.onChange}
      />
      {hasLines ? (
        <OrderLinesEditor form={form} pointId={pointId} />
      ) : (
        <Card>
          <FormField control={control} name="amount" component={AmountField} autoFocus />
        </Card>
      )}
    </Screen>
  );
}
