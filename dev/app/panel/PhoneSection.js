import { ActionRow, Section, StandInChoice } from './controls.js';
import { restartApp } from './restartApp.js';

export function PhoneSection() {
  return (
    <Section title="Phone">
      <StandInChoice
        label="Face or fingerprint unlock"
        name="biometricPrompt"
        defaultValue="pass"
        options={{ pass: 'Passes', fail: 'Fails', cancel: 'Cancelled', unavailable: 'Absent' }}
      />
      <StandInChoice
        label="Network"
        name="network"
        defaultValue="online"
        options={{
          online: 'Online',
          offline: 'Offline',
          duplicating: 'Sends twice',
          losingResponses: 'Loses the answer',
        }}
      />
      <StandInChoice
        label="Camera"
        name="camera"
        defaultValue="granted"
        options={{ granted: 'Simulated', prompt: 'Not asked', denied: 'Denied', webcam: 'Webcam' }}
      />
      <StandInChoice
        label="Location"
        name="location"
        defaultValue="granted"
        options={{
          granted: 'Hoàn Kiếm',
          undetermined: 'Not asked',
          denied: 'Denied',
          unavailable: 'No signal',
        }}
      />
      <ActionRow
        title="Close and reopen the app"
        detail="Its sign-in and stored data stay."
        actionLabel="Restart"
        onAction={restartApp}
      />
    </Section>
  );
}
