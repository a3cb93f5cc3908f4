import { ApprovedMerchantsScreen } from './ApprovedMerchantsScreen.js';
import { ChargePrintedCardScreen } from './ChargePrintedCardScreen.js';
import { MyPointsScreen } from './MyPointsScreen.js';
import { NewOrderScreen } from './NewOrderScreen.js';
import { OrderScreen } from './OrderScreen.js';
import { OrdersScreen } from './OrdersScreen.js';
import { PaymentPointFormScreen } from './PaymentPointFormScreen.js';
import { PaymentPointPosterScreen } from './PaymentPointPosterScreen.js';
import { PaymentPointStatementScreen } from './PaymentPointStatementScreen.js';
import { RefundScreen } from './RefundScreen.js';
import { ScanPrintedCardScreen } from './ScanPrintedCardScreen.js';
import { TillScreen } from './TillScreen.js';

export const merchantRoutes = [
  { name: 'ApprovedMerchants', component: ApprovedMerchantsScreen },
  { name: 'ChargePrintedCard', component: ChargePrintedCardScreen },
  { name: 'MyPoints', component: MyPointsScreen },
  { name: 'NewOrder', component: NewOrderScreen },
  { name: 'Order', component: OrderScreen },
  { name: 'Orders', component: OrdersScreen },
  { name: 'PaymentPointForm', component: PaymentPointFormScreen },
  { name: 'PaymentPointPoster', component: PaymentPointPosterScreen },
  { name: 'PaymentPointStatement', component: PaymentPointStatementScreen },
  { name: 'Refund', component: RefundScreen },
  { name: 'ScanPrintedCard', component: ScanPrintedCardScreen },
  { name: 'Till', component: TillScreen },
];
