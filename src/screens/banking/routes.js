import { AddBankAccountScreen } from './AddBankAccountScreen.js';
import { BankAccountsScreen } from './BankAccountsScreen.js';
import { FundingResultScreen } from './FundingResultScreen.js';
import { FundingScreen } from './FundingScreen.js';
import { ReceiveScreen } from './ReceiveScreen.js';
import { RecentPayeesScreen } from './RecentPayeesScreen.js';
import { ScanBankAccountScreen } from './ScanBankAccountScreen.js';

export const bankingRoutes = [
  { name: 'BankAccounts', component: BankAccountsScreen },
  { name: 'AddBankAccount', component: AddBankAccountScreen },
  { name: 'ScanBankAccount', component: ScanBankAccountScreen },
  { name: 'Deposit', component: FundingScreen },
  { name: 'Withdraw', component: FundingScreen },
  { name: 'FundingResult', component: FundingResultScreen },
  { name: 'Receive', component: ReceiveScreen },
  { name: 'RecentPayees', component: RecentPayeesScreen },
];
