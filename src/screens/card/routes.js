import { ScanScreen } from '../payment/ScanScreen.js';
import { AssignCardsScreen } from './AssignCardsScreen.js';
import { CardAndBiometricsScreen } from './CardAndBiometricsScreen.js';
import { CardCodeScreen } from './CardCodeScreen.js';
import { CardFaceScreen } from './CardFaceScreen.js';
import { CardLimitsScreen } from './CardLimitsScreen.js';
import { CardReaderScreen } from './CardReaderScreen.js';
import { IssueCardsScreen } from './IssueCardsScreen.js';
import { MoveMoneyScreen } from './MoveMoneyScreen.js';
import { TouchCardScreen } from './TouchCardScreen.js';

export const cardRoutes = [
  { name: 'TouchCard', component: TouchCardScreen },
  { name: 'CardCode', component: CardCodeScreen },
  { name: 'CardScan', component: ScanScreen },
  { name: 'CardAndBiometrics', component: CardAndBiometricsScreen },
  { name: 'CardLimits', component: CardLimitsScreen },
  { name: 'MoveMoney', component: MoveMoneyScreen },
  { name: 'IssueCards', component: IssueCardsScreen },
  { name: 'CardFace', component: CardFaceScreen },
  { name: 'AssignCards', component: AssignCardsScreen },
  { name: 'CardReader', component: CardReaderScreen, options: { gestureEnabled: false } },
];
