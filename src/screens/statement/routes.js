import { StatementsScreen } from './StatementsScreen.js';
import { TransactionDetailScreen } from './TransactionDetailScreen.js';

export const statementRoutes = [
  { name: 'Statements', component: StatementsScreen },
  { name: 'TransactionDetail', component: TransactionDetailScreen },
];
