/** Returns an HTML page that fits the base64-encoded PNG on one sheet of A4 or Letter. */
export function createImagePage(base64) {
  const style = 'width: 100%; height: 94vh; object-fit: contain';
  return `<!doctype html><body style="margin: 0"><img style="${style}" src="data:image/png;base64,${base64}"></body>`;
}
