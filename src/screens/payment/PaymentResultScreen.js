import { TabActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { PaymentReceipt } from './PaymentReceipt.js';
import { PaymentRefusal } from './PaymentRefusal.js';

/** Params: `answer`, and for a second try after a refusal, `payeeName` and `retryParams`. */
export function PaymentResultScreen({ navigation, route }) {
  const { answer, ...attempt } = route.params;

  // The system's Back must land on Home: the scanner would read the paid code again.
  useEffect(() => {
    const target = navigation.getState().routes[0].state?.key;
    if (target) navigation.dispatch({ ...TabActions.jumpTo('Home'), target });
  }, [navigation]);

  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  return answer.state === 'refused' ? (
    <PaymentRefusal refusal={answer.refusal} {...attempt} onDone={goHome} />
  ) : (
    <PaymentReceipt result={answer.result} onDone={goHome} />
  );
}
