// Under Metro the dev server has another origin. It serves a web export itself.
export const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;

export async function fetchStackSettings() {
  return (await fetch(`${DEV_SERVER_URL}/dev/settings`)).json();
}

/** Calls the export `name` of dev/actions/ with `(backend, input)`. */
export async function callDevAction(name, input = {}) {
  const response = await fetch(`${DEV_SERVER_URL}/dev/actions/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error(`dev action ${name} answered HTTP ${response.status}`);
  const { result, errorMessage } = await response.json();
  if (errorMessage) throw new Error(errorMessage);
  return result;
}
