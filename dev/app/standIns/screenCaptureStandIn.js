/** A browser cannot block screenshots or recordings. */
export function createScreenCaptureStandIn() {
  return { blockCapture: () => () => {} };
}
