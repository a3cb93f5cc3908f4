import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Real time plus an offset, which every process of a stack reads from one file. */
export function createMovableClock({ stateDirectory }) {
  const offsetPath = path.join(stateDirectory, 'clockOffsetMs');
  const getOffsetMs = () => Number(readFileSync(offsetPath, 'utf8'));

  function setOffsetMs(offsetMs) {
    // A rename is atomic, so another process never reads a half-written file.
    writeFileSync(`${offsetPath}.next`, String(offsetMs));
    renameSync(`${offsetPath}.next`, offsetPath);
  }

  return {
    now: () => new Date(Date.now() + getOffsetMs()),
    getOffsetMs,
    advance: (durationMs) => setOffsetMs(getOffsetMs() + durationMs),
    reset: () => setOffsetMs(0),

    /** Moves the clock to `time` while `work` runs. */
    async runAt(time, work) {
      const previousOffsetMs = getOffsetMs();
      setOffsetMs(time - Date.now());
      try {
        return await work();
      } finally {
        setOffsetMs(previousOffsetMs);
      }
    },
  };
}
