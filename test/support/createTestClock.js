/** A clock that stands still until a test moves it. It starts at 09:00 in Vietnam. */
export function createTestClock(startTime = '2027-01-11T02:00:00Z') {
  let nowMs = new Date(startTime).getTime();
  return {
    now: () => new Date(nowMs),
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
