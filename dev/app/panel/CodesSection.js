import { useState } from 'react';
import { createQrModules } from '../browser/virtualCamera.js';
import { setStandIn, useStandIn } from '../standIns/standInState.js';
import { ActionButton, ActionRow, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

function showCode(payload) {
  // Throws for text that no QR code can hold.
  createQrModules(payload);
  setStandIn('cameraCode', payload);
}

function WaitingCodeNotice() {
  if (!useStandIn('cameraCode')) return null;
  return (
    <div className="notice" role="status">
      <ActionRow
        title="A code is in front of the camera"
        detail="Open Scan in the app to read it."
        actionLabel="Remove"
        onAction={() => setStandIn('cameraCode', null)}
      />
    </div>
  );
}

export function CodesSection() {
  const codesByGroup = useDevQuery('listCodes') ?? {};
  const [pastedText, setPastedText] = useState('');
  return (
    <>
      <Section title="Any code" hint="Scan shows a code to the phone's simulated camera.">
        <div className="row">
          <input
            aria-label="Text of a code"
            placeholder="Paste the text of a code"
            value={pastedText}
            onChange={(event) => setPastedText(event.target.value)}
          />
          <ActionButton
            label="Scan"
            isDisabled={!pastedText}
            onAction={() => showCode(pastedText)}
          />
        </div>
      </Section>
      {Object.entries(codesByGroup).map(([group, codes]) => (
        <Section key={group} title={group} hint={codes.length === 0 && 'None at the moment.'}>
          {codes.map(({ title, detail, payload }, index) => (
            <ActionRow
              key={index}
              title={title}
              detail={detail}
              actionLabel="Scan"
              onAction={() => showCode(payload)}
            />
          ))}
        </Section>
      ))}
      <WaitingCodeNotice />
    </>
  );
}
