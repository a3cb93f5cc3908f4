import { formatVietnamTime } from '@tich/domain/time';
import { useState } from 'react';
import { createFormatters, parseAmountText } from '../../../src/utils/format.js';
import { callDevAction } from '../devServer.js';
import { useStandIn } from '../standIns/standInState.js';
import { ActionButton, ActionRow, Choice, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

const { formatMoney } = createFormatters('en');

const CHOICES = {
  transfer: [
    'Transfers',
    {
      normal: 'Normal',
      slow: 'Slow',
      down: 'Down',
      refusing: 'Refusing',
      timingOut: 'Pays, then times out',
      reversing: 'Pays, then reverses',
    },
  ],
  webhook: [
    'Webhooks',
    {
      normal: 'Normal',
      twice: 'Twice',
      early: 'Early',
      outOfOrder: 'Out of order',
      wrongSignature: 'Wrongly signed',
      lost: 'Lost',
    },
  ],
  lookup: ['Payees', { normal: 'Found', accountNotFound: 'Not found', noRoute: 'No route' }],
};

const LABEL_BY_MOVEMENT_TYPE = {
  payout: 'Payout',
  cashIn: 'Deposit',
  cashOut: 'Withdrawal',
  credit: 'Incoming transfer',
  return: 'Return to sender',
};

function IncomingTransfers() {
  const accounts = useDevQuery('listVirtualAccounts', { uid: useStandIn('signedInUid') }) ?? [];
  const [typedAmount, setTypedAmount] = useState(200_000);
  const sendTransfer = (accountNumber, amount) =>
    callDevAction('sendBankTransfer', { accountNumber, amount, note: 'Chuyen khoan' });
  return (
    <Section
      title="Transfer from a bank app"
      hint="What Tích cannot accept goes back to the sender."
    >
      <div className="row">
        <input
          aria-label="Amount to send"
          inputMode="numeric"
          value={typedAmount ?? ''}
          onChange={(event) => setTypedAmount(parseAmountText(event.target.value))}
        />
      </div>
      {accounts.map(({ accountNumber, title, dueAmount }) => (
        <ActionRow
          key={accountNumber}
          title={title}
          detail={dueAmount ? formatMoney(dueAmount) : accountNumber}
          actionLabel="Send"
          onAction={() => sendTransfer(accountNumber, typedAmount)}
        >
          {dueAmount && (
            <ActionButton
              label="Send total"
              onAction={() => sendTransfer(accountNumber, dueAmount)}
            />
          )}
        </ActionRow>
      ))}
    </Section>
  );
}

function BankBooks({ movements }) {
  const [report, setReport] = useState(null);
  return (
    <Section title="The bank's books">
      {movements.map(({ reference, type, amount, bookedAt }) => (
        <ActionRow
          key={reference}
          title={`${LABEL_BY_MOVEMENT_TYPE[type]} of ${formatMoney(amount)}`}
          detail={formatVietnamTime(new Date(bookedAt), 'D MMM, HH:mm:ss')}
          actionLabel="Reverse"
          onAction={() => callDevAction('reverseBankTransfer', { reference })}
        />
      ))}
      <ActionRow
        title="Today's statement"
        detail={
          report &&
          `Lines: ${report.statementLineCount} · differences: ${report.differences.length} · pending: ${report.pendingTransfers.length}`
        }
        actionLabel="Reconcile"
        onAction={async () => setReport(await callDevAction('reconcileToday'))}
      />
    </Section>
  );
}

export function BankSection() {
  const { behavior = {}, movements = [] } = useDevQuery('getBankState') ?? {};
  return (
    <>
      <Section title="Partner bank">
        {Object.entries(CHOICES).map(([name, [label, options]]) => (
          <Choice
            key={name}
            {...{ label, options }}
            value={behavior[name]}
            onChange={(mode) => callDevAction('setBankBehavior', { [name]: mode })}
          />
        ))}
        <ActionRow
          title="Delayed confirmations"
          actionLabel="Send now"
          onAction={() => callDevAction('finishBankWork')}
        />
      </Section>
      <IncomingTransfers />
      <BankBooks movements={movements} />
    </>
  );
}
