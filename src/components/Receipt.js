import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme.js';
import { useErrorText } from '../hooks/useErrorText.js';
import { useFormat } from '../hooks/useFormat.js';
import { useToast } from '../hooks/useToast.js';
import { BankDetailRows } from '../screens/banking/BankDetailRows.js';
import { formatReference } from '../utils/formatReference.js';
import { getDisplayStatus } from '../utils/transactionStatus.js';
import { Banner } from './Banner.js';
import { Card } from './Card.js';
import { DetailRow } from './DetailRow.js';
import { IconButton } from './IconButton.js';
import { OrderLines } from './OrderLines.js';
import { OutcomeHeader } from './OutcomeHeader.js';

function ReferenceRow({ reference }) {
  const { t } = useTranslation('payment');
  const { showToast, showError } = useToast();
  const copyReference = () =>
    setStringAsync(reference).then(() => showToast(t('receipt.copied')), showError);
  return (
    <DetailRow
      label={t('receipt.reference')}
      value={formatReference(reference)}
      trailing={
        <View style={styles.copyButton}>
          <IconButton
            icon="content-copy"
            size={18}
            label={t('receipt.copy')}
            onPress={copyReference}
          />
        </View>
      }
    />
  );
}

/** One transaction in full. `ref` is for `useImageExport`, and `balance` adds the new balance. */
export function Receipt({ transaction, balance, ref }) {
  const { t } = useTranslation('payment');
  const { formatMoney, formatDateTime } = useFormat();
  const getErrorText = useErrorText();
  const { type, direction, fee, note, authMethod, failureReason } = transaction;
  const status = getDisplayStatus(transaction);

  return (
    <View ref={ref} collapsable={false} style={styles.receipt}>
      <OutcomeHeader
        status={status}
        title={
          status === 'succeeded'
            ? t(`receipt.outcomes.${type}`)
            : t(`transaction.statuses.${status}`)
        }
        amount={transaction.amount}
        name={transaction.counterparty}
        detail={transaction.counterpartyDetail}
      />
      {status === 'pending' && (
        <Banner tone="warning" icon="bank-outline" message={t('receipt.pending')} />
      )}
      {status === 'failed' && (
        <Banner tone="error" message={getErrorText(failureReason ?? 'unknown')} />
      )}
      <OrderLines lines={transaction.lines} />
      <BankDetailRows transaction={transaction} />
      <Card isList>
        {Boolean(note) && <DetailRow label={t('receipt.note')} value={note} />}
        {status !== 'failed' && <DetailRow label={t('receipt.fee')} value={formatMoney(fee)} />}
        <DetailRow
          label={t(`receipt.wallet.${direction}`)}
          value={t(`walletKinds.${transaction.walletKind}`)}
        />
        {balance !== undefined && (
          <DetailRow label={t('receipt.newBalance')} value={formatMoney(balance)} />
        )}
        {Boolean(authMethod) && (
          <DetailRow label={t('receipt.method')} value={t(`transaction.methods.${authMethod}`)} />
        )}
        <DetailRow label={t('receipt.time')} value={formatDateTime(transaction.createdAt)} />
        <ReferenceRow reference={transaction.reference} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding is the shared image's border, and the margin cancels it on the screen.
  receipt: {
    gap: spacing.md,
    padding: spacing.sm,
    margin: -spacing.sm,
    backgroundColor: colors.background,
  },
  copyButton: { margin: -spacing.md, marginLeft: -spacing.xs },
});
