import { formatPhone } from '@tich/domain/phone';
import { CLASS_ROSTER_CSV } from '../../samples/classRoster.js';
import { callDevAction } from '../devServer.js';
import { ActionButton, ActionRow, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

const BAD_ROWS = ['19,HS020,Kiều Văn Sơn,09001', '20,HS001,Lâm Thị Vân,'];

export function IdentificationSection() {
  const { requests = [], holders = [] } = useDevQuery('listPointAdminRoles') ?? {};
  return (
    <Section
      title="Point administrators"
      hint="The operator's roles command. The points' codes are under Scan."
    >
      {requests.map(({ fullName, phone, organization }) => (
        <ActionRow
          key={phone}
          title={fullName}
          detail={`Asks for ${organization}`}
          actionLabel="Grant"
          onAction={() => callDevAction('setPointAdminRole', { phone, isGranted: true })}
        >
          <ActionButton
            label="Decline"
            accessibleName={`Decline: ${fullName}`}
            onAction={() => callDevAction('declinePointAdminRequest', { phone })}
          />
        </ActionRow>
      ))}
      {holders.map(({ fullName, phone }) => (
        <ActionRow
          key={phone}
          title={fullName}
          detail={formatPhone(phone)}
          actionLabel="Revoke"
          onAction={() => callDevAction('setPointAdminRole', { phone, isGranted: false })}
        />
      ))}
      <ActionRow
        title="A class list with two bad rows"
        detail="Paste it under Members, Import a list."
        actionLabel="Copy"
        onAction={() => navigator.clipboard.writeText([CLASS_ROSTER_CSV, ...BAD_ROWS].join('\n'))}
      />
    </Section>
  );
}
