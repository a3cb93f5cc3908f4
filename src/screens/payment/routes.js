import { ConfirmPaymentScreen } from './ConfirmPaymentScreen.js';
import { HomeScreen } from './HomeScreen.js';
import { PaymentResultScreen } from './PaymentResultScreen.js';
import { ScanScreen } from './ScanScreen.js';

// A sliding transition would take a third of the time that a whole payment may.
const options = { animation: 'fade', animationDuration: 120 };

export const paymentRoutes = [
  { name: 'Home', component: HomeScreen },
  { name: 'Scan', component: ScanScreen },
  { name: 'ConfirmPayment', component: ConfirmPaymentScreen, options },
  { name: 'PaymentResult', component: PaymentResultScreen, options },
];
