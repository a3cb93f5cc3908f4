import { PaymentReceipt } from '../payment/PaymentReceipt.js';

/**
 * Params: the `transaction` of a deposit or withdrawal. The receipt follows it until the bank has
 * decided. Done returns to where the user began, which may be a payment that lacked the money.
 */
export function FundingResultScreen({ navigation, route }) {
  return <PaymentReceipt result={route.params} onDone={navigation.goBack} />;
}
