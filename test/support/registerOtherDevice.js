/** Signs `account` in on one more phone, without a device key, and returns that phone's client. */
export async function registerOtherDevice(backend, account, pin = account.pin) {
  const input = { pin, device: { name: 'Galaxy S26', publicKey: null } };
  const session = await backend.call(
    'registerDevice',
    input,
    await backend.verifyPhone(account.phone),
  );
  return backend.openAccount({ ...account.login, ...session, pin });
}
