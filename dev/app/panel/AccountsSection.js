import { callDevAction } from '../devServer.js';
import { useStandIn } from '../standIns/standInState.js';
import { ActionRow, Section } from './controls.js';
import { restartAppAs } from './restartApp.js';
import { useDevQuery } from './useDevQuery.js';

export function AccountsSection() {
  const logins = useDevQuery('listTestLogins') ?? [];
  const signedInUid = useStandIn('signedInUid');
  return (
    <Section
      title="Test logins"
      hint="Switch in one click, or type a number in the app. Any other mobile number registers."
    >
      {logins.map(({ key, uid, fullName, roleName, phone, pin }) => (
        <ActionRow
          key={key}
          title={fullName}
          detail={`${roleName} · ${phone.replace('+84', '0')} · PIN ${pin}`}
          actionLabel={uid === signedInUid ? 'Signed in' : 'Sign in'}
          isDisabled={uid === signedInUid}
          onAction={async () => restartAppAs(await callDevAction('getTestLogin', { key }))}
        />
      ))}
    </Section>
  );
}
