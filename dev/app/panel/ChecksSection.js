import { callDevAction } from '../devServer.js';
import { ActionRow, Section } from './controls.js';
import { restartAppAs } from './restartApp.js';
import { useDevQuery } from './useDevQuery.js';

const DEFAULT_STAND_INS = { biometricPrompt: 'pass', camera: 'granted', cameraCode: null };

async function prepareCheck(number) {
  const { login, standIns } = await callDevAction('prepareCheck', { number });
  restartAppAs(login, { ...DEFAULT_STAND_INS, ...standIns });
}

export function ChecksSection() {
  const checks = useDevQuery('listChecks') ?? [];
  return (
    <Section
      title="Acceptance checks"
      hint="Each signs in a new user in the check's starting state, with its code at the camera."
    >
      {checks.map(({ number, title, steps }) => (
        <ActionRow
          key={number}
          title={`${number}. ${title}`}
          detail={steps}
          actionLabel="Set up"
          onAction={() => prepareCheck(number)}
        />
      ))}
    </Section>
  );
}
