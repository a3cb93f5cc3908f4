import { AxeBuilder } from '@axe-core/playwright';
import { HOST } from '../../../dev/stack/stack.js';

const FAILING_IMPACTS = ['serious', 'critical'];

// Chromium logs every refusal and every interrupted call, which the app handles.
function isBackendFailureLog(page, message) {
  return (
    message.text().startsWith('Failed to load resource') &&
    new URL(message.location().url).origin !== new URL(page.url()).origin
  );
}

/** Calls `report(text)` for each exception, console error and request that leaves this machine. */
export function watchPageProblems(page, report) {
  page.on('pageerror', (error) => report(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isBackendFailureLog(page, message)) {
      report(`console.error: ${message.text()} (${message.location().url})`);
    }
  });
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== HOST) report(`Request to ${request.url()}`);
  });
}

export async function listAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `axe ${id}: ${html}\n${failureSummary}`),
    );
}
