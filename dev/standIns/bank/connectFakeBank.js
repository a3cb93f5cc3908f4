const CONTROL_NAMES = [
  'setBehavior',
  'getBehavior',
  'resetBehaviors',
  'runPendingTasks',
  'sendIncomingTransfer',
  'reverseTransfer',
  'setAccount',
  'getAccount',
  'getBooks',
];

/** Returns the controls of a stand-in bank that runs in another process. */
export function connectFakeBank(url) {
  async function callControl(name, input = {}) {
    const response = await fetch(`${url}/control/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(`${name} must answer 200, received ${response.status}`);
    return response.json();
  }

  const controls = CONTROL_NAMES.map((name) => [name, (input) => callControl(name, input)]);
  return { ...Object.fromEntries(controls), url };
}
