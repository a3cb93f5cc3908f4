import { useReturnHome } from '../../hooks/useReturnHome.js';
import { PaymentReceipt } from './PaymentReceipt.js';
import { PaymentRefusal } from './PaymentRefusal.js';

/** Params: `answer`, and for a second try after a refusal, `payeeName` and `retryParams`. */
export function PaymentResultScreen({ route }) {
  const { answer, ...attempt } = route.params;
  const goHome = useReturnHome();
  return answer.state === 'refused' ? (
    <PaymentRefusal refusal={answer.refusal} {...attempt} onDone={goHome} />
  ) : (
    <PaymentReceipt result={answer.result} onDone={goHome} />
  );
}
