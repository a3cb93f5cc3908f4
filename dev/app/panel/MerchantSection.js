import { PAYMENT_POINTS, TEST_LOGINS } from '../../seed/neighbourhood.js';
import { callDevAction } from '../devServer.js';
import { ActionRow, Section } from './controls.js';

const HOLDER_NAME = TEST_LOGINS.payer.fullName;

const ROW_BY_ACTION = {
  payCafeCode: {
    title: 'A customer pays the poster',
    detail: '25,000 ₫, spoken on the merchant’s phone',
    actionLabel: 'Pay',
  },
  payCafeOrder: { title: 'A customer pays the newest open order', actionLabel: 'Pay' },
  approveCardPayment: {
    title: 'The card’s holder approves the payment',
    actionLabel: 'Approve',
  },
  createCafeOrder: {
    title: 'The merchant makes an order',
    detail: '2 × 15,000 ₫, then listed under Scan',
    actionLabel: 'Create',
  },
  requestCardApproval: {
    title: `The merchant scans ${HOLDER_NAME}’s card`,
    detail: 'His phone asks him to approve',
    actionLabel: 'Request',
  },
};

export function MerchantSection() {
  return (
    <Section title="Till" hint={`Plays the other phone at ${PAYMENT_POINTS.cafe.name}.`}>
      {Object.entries(ROW_BY_ACTION).map(([actionName, row]) => (
        <ActionRow key={actionName} {...row} onAction={() => callDevAction(actionName)} />
      ))}
    </Section>
  );
}
