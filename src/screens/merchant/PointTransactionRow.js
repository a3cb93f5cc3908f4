import { useNavigation } from '@react-navigation/native';
import { TransactionRow } from '../../components/TransactionRow.js';

/** Shows what the customer paid, which is what a cashier checks. The detail it opens has the fee. */
export function PointTransactionRow({ transaction, showsDay }) {
  const navigation = useNavigation();
  return (
    <TransactionRow
      transaction={{ ...transaction, fee: 0 }}
      showsDay={showsDay}
      onPress={() => navigation.push('TransactionDetail', { transactionId: transaction.id })}
    />
  );
}
