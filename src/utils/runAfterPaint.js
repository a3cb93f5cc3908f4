/** Runs `task` once the next frame is on the screen, so that it does not delay that frame. */
export function runAfterPaint(task) {
  requestAnimationFrame(() => setTimeout(task));
}
