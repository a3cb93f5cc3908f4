import { createQrModules, decodeSvg } from '../browser/qrCodes.js';
import { setStandIn, useStandIn } from '../standIns/standInState.js';
import { ActionButton, ActionRow, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

function showCode(payload) {
  // Throws for text that no QR code can hold.
  createQrModules(payload);
  setStandIn('cameraCode', payload);
}

async function copyCodeFromScreen() {
  const svgElements = [...window.frames[0].document.querySelectorAll('svg')];
  const payloads = await Promise.all(
    svgElements.filter((svg) => svg.checkVisibility()).map(decodeSvg),
  );
  const payload = payloads.findLast(Boolean);
  if (!payload) throw new Error('The app shows no code now.');
  setStandIn('pastedCode', payload);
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
  const pastedText = useStandIn('pastedCode', '');
  return (
    <>
      <Section title="Any code" hint="Scan shows a code to the phone's simulated camera.">
        <div className="row">
          <input
            aria-label="Text of a code"
            placeholder="Paste the text of a code"
            value={pastedText}
            onChange={(event) => setStandIn('pastedCode', event.target.value)}
          />
          <ActionButton
            label="Scan"
            isDisabled={!pastedText}
            onAction={() => showCode(pastedText)}
          />
        </div>
        <ActionRow
          title="The code on the phone's screen"
          detail="Copies it into the field, to scan it from another login."
          actionLabel="Copy"
          onAction={copyCodeFromScreen}
        />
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
