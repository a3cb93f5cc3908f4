import account from './account.json';
import banking from './banking.json';
import biometric from './biometric.json';
import card from './card.json';
import common from './common.json';
import identification from './identification.json';
import merchant from './merchant.json';
import nearby from './nearby.json';
import payment from './payment.json';
import profile from './profile.json';
import statement from './statement.json';

export const vietnameseFiles = {
  account,
  banking,
  biometric,
  card,
  common,
  identification,
  merchant,
  nearby,
  payment,
  profile,
  statement,
};
