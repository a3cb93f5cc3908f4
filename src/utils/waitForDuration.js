export function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
