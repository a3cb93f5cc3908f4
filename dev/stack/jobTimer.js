import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints } from '../../backend/controllers/endpoints.js';

const JOB_INTERVAL_MS = 10_000;

export async function runAllJobs(backend) {
  for (const [name, { kind }] of Object.entries(endpoints)) {
    if (kind !== 'job') continue;
    await backend.runJob(name).catch((error) => console.error(`Job ${name}: ${error.message}`));
  }
}

/** The emulator never fires a schedule, so this runs every job at one short interval. */
export async function runJobsPeriodically(backend) {
  for (;;) {
    await sleep(JOB_INTERVAL_MS);
    await runAllJobs(backend);
  }
}
