import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FittedText } from '../../components/FittedText.js';
import { QrCode } from '../../components/QrCode.js';
import { Screen } from '../../components/Screen.js';
import { StaleDataBanner } from '../../components/StaleDataBanner.js';
import { StatusPill } from '../../components/StatusPill.js';
import { colors, spacing } from '../../constants/theme.js';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useImageExport } from '../../hooks/useImageExport.js';
import { OrderProceeds } from './OrderProceeds.js';
import { PaymentRequestBanner } from './PaymentRequestBanner.js';
import { useCardPayment } from './useCardPayment.js';

function CancelOrderButton({ orderId, isDisabled }) {
  const { t } = useTranslation('merchant');
  const cancellation = useConfirmedMutation('cancelOrder');
  const dialog = {
    title: t('order.cancelTitle'),
    message: t('order.cancelMessage'),
    confirmLabel: t('order.cancel'),
    cancelLabel: t('order.keep'),
  };
  return (
    <Button
      variant="dangerText"
      label={t('order.cancel')}
      isLoading={cancellation.isPending}
      isDisabled={isDisabled}
      onPress={() => cancellation.confirmAndMutate(dialog, { orderId })}
      style={styles.link}
    />
  );
}

function OrderCodeCard({ order, remainingSeconds, imageRef }) {
  const { t } = useTranslation('merchant');
  const { formatMoney, formatDuration } = useFormat();
  return (
    <Card style={styles.codeCard}>
      <View ref={imageRef} collapsable={false} style={styles.sharedImage}>
        <AppText variant="bodyStrong" align="center">
          {order.pointName}
        </AppText>
        <FittedText>{formatMoney(order.total)}</FittedText>
        <QrCode value={order.qrPayload} label={t('order.code')} />
        <AppText variant="caption" align="center">
          {t('scanHint')}
        </AppText>
      </View>
      <StatusPill
        tone="warning"
        icon="timer-outline"
        label={t('order.expiresIn', { duration: formatDuration(remainingSeconds) })}
      />
    </Card>
  );
}

export function OpenOrderView({ title, query, remainingSeconds, cardPayload }) {
  const { t } = useTranslation('merchant');
  const navigation = useNavigation();
  const order = query.data;
  const { viewRef, shareImage, isBusy } = useImageExport(title);
  const cardPayment = useCardPayment(order, cardPayload);
  const shareAction = {
    icon: 'share-variant-outline',
    label: t('actions.share'),
    isDisabled: isBusy,
    onPress: shareImage,
  };

  const footer = (
    <>
      {cardPayment.error ? (
        <ErrorBanner error={cardPayment.error} />
      ) : (
        <PaymentRequestBanner paymentRequest={order.paymentRequest} />
      )}
      <Button
        icon="contactless-payment"
        label={t('card.take')}
        isLoading={cardPayment.isBusy}
        onPress={cardPayment.takeCard}
      />
      <View style={styles.links}>
        <Button
          variant="plainText"
          label={t('card.scan')}
          isDisabled={cardPayment.isBusy}
          onPress={() => navigation.navigate('ScanPrintedCard', { orderId: order.id })}
          style={styles.link}
        />
        <CancelOrderButton orderId={order.id} isDisabled={cardPayment.isBusy} />
      </View>
    </>
  );
  return (
    <Screen title={title} actions={[shareAction]} footer={footer}>
      <StaleDataBanner query={query} />
      <OrderCodeCard order={order} remainingSeconds={remainingSeconds} imageRef={viewRef} />
      <OrderProceeds order={order} />
      {cardPayment.prompts}
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { gap: 0, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  sharedImage: { padding: spacing.sm, backgroundColor: colors.surface },
  links: { flexDirection: 'row' },
  link: { flex: 1, paddingHorizontal: spacing.xs },
});
