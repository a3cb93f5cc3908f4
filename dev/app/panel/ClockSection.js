import { DAY_MS, formatVietnamTime, HOUR_MS, MINUTE_MS } from '@tich/domain/time';
import { callDevAction } from '../devServer.js';
import { setStandIn } from '../standIns/standInState.js';
import { ActionButton, ActionRow, Section } from './controls.js';
import { useDevQuery } from './useDevQuery.js';

const DURATION_MS_BY_LABEL = { '+16 min': 16 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

async function advanceClock(durationMs) {
  setStandIn('clockOffsetMs', await callDevAction('advanceClock', { durationMs }));
}

export function ClockSection() {
  const nowMs = useDevQuery('getClockTime');
  return (
    <Section title="Clock" hint="Moves the server, the bank and the phone, and runs every job.">
      <ActionRow title={nowMs && formatVietnamTime(nowMs, 'D MMM, HH:mm')} detail="in Hanoi">
        {Object.entries(DURATION_MS_BY_LABEL).map(([label, durationMs]) => (
          <ActionButton key={label} label={label} onAction={() => advanceClock(durationMs)} />
        ))}
      </ActionRow>
    </Section>
  );
}
