import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDayKey } from '@tich/domain/time';
import { CATEGORY_ICONS } from '../constants/icons.js';
import { useFormat } from '../hooks/useFormat.js';
import { getDisplayStatus } from '../utils/transactionStatus.js';
import { AppText } from './AppText.js';
import { ListRow } from './ListRow.js';

const ICON_BY_TYPE = {
  payment: 'storefront-outline',
  receive: 'arrow-bottom-left',
  transfer: 'arrow-top-right',
  deposit: 'bank-outline',
  withdraw: 'bank-outline',
  refund: 'undo-variant',
  reversal: 'undo-variant',
};

function getBadge({ status, direction, type, category }) {
  if (status === 'failed') return { icon: 'close', tone: 'error' };
  const icon = (type === 'payment' && CATEGORY_ICONS[category]) || ICON_BY_TYPE[type];
  if (status !== 'succeeded') return { icon, tone: 'warning' };
  if (direction === 'in') return { icon, tone: 'success' };
  return { icon, tone: type === 'payment' ? 'accent' : 'primary' };
}

/** With `showsDay`, for a list without day headings, an earlier day's row shows its day for its time. */
export function TransactionRow({ transaction, onPress, showsDay = false, isAmountHidden = false }) {
  const { t } = useTranslation('payment');
  const { formatMoney, formatTime, formatDay } = useFormat();
  const { direction, type, amount, fee, createdAt } = transaction;
  const status = getDisplayStatus(transaction);
  const isFailed = status === 'failed';
  const change = direction === 'in' ? amount - fee : -(amount + fee);
  const isEarlierDay = showsDay && getDayKey(createdAt) !== getDayKey(Date.now());
  const timeText = isEarlierDay ? formatDay(createdAt) : formatTime(createdAt);

  const detail =
    status === 'succeeded' ? (
      timeText
    ) : (
      <AppText variant="label" color={isFailed ? 'error' : 'warning'}>
        {t(`transaction.statuses.${status}`)}
      </AppText>
    );
  const amountText = isFailed ? (
    <AppText variant="caption" style={styles.failedAmount}>
      {formatMoney(amount)}
    </AppText>
  ) : (
    formatMoney(change, { isSigned: true })
  );

  return (
    <ListRow
      {...getBadge({ ...transaction, status })}
      title={transaction.counterparty}
      subtitle={
        <>
          {t(`transaction.types.${type}`)} · {detail}
        </>
      }
      value={isAmountHidden ? '••••' : amountText}
      valueColor={change > 0 && status === 'succeeded' ? 'success' : 'primary'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ failedAmount: { textDecorationLine: 'line-through' } });
