import { useNavigation } from '@react-navigation/native';
import { TransactionRow } from '../../components/TransactionRow.js';

/** A TransactionRow that opens the transaction's detail. */
export function PointTransactionRow({ transaction, showsDay }) {
  const navigation = useNavigation();
  return (
    <TransactionRow
      transaction={transaction}
      showsDay={showsDay}
      onPress={() => navigation.push('TransactionDetail', { transactionId: transaction.id })}
    />
  );
}
