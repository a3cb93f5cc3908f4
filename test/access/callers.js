import { grantRole } from '../../backend/services/roleService.js';

async function renewToken(backend, account) {
  const session = await account.call('renewSession');
  return { ...account, ...backend.openAccount({ ...account.login, ...session }) };
}

/** The owner holds every role. Each other account holds at most one, and none of the owner's data. */
export async function createAccounts(backend) {
  const owner = await backend.createMerchant({
    fullName: 'Võ Thanh Tùng',
    pin: '604917',
    balance: 1_000_000,
  });
  await grantRole(backend.context.store, owner.uid, 'cardIssuer');
  const deletedUser = await backend.createUser();
  await deletedUser.sendRequest('requestDeletion', {});
  return {
    owner: await backend.grantAdminRole(owner),
    stranger: await backend.createUser({ balance: 1_000_000 }),
    merchant: await renewToken(backend, await backend.createMerchant()),
    pointAdmin: await backend.createAdmin(),
    cardIssuer: await renewToken(backend, await backend.getIssuer()),
    deletedUser,
  };
}

/**
 * Returns each kind of caller by name: the token's `auth`, the `account` whose device key signs,
 * and the `ownerFields` that the owner's user document has during the call.
 */
export function createCallers(resources) {
  const { owner } = resources;
  const callAs = (account, fields) => ({ account, auth: account.auth, ...fields });
  const otherDevices = { [resources.otherDeviceId]: { name: 'Galaxy S26', publicKey: null } };
  return {
    signedOut: callAs(owner, { auth: undefined }),
    // A one-time code, and no PIN: for a number without an account, and for the owner's number.
    newPhone: callAs(owner, { auth: resources.newPhoneAuth }),
    verifiedPhone: callAs(owner, { auth: resources.phoneAuth }),
    stranger: callAs(resources.stranger),
    merchant: callAs(resources.merchant),
    pointAdmin: callAs(resources.pointAdmin),
    cardIssuer: callAs(resources.cardIssuer),
    owner: callAs(owner),
    // The owner's token, which outlives each of these changes by up to an hour.
    revokedRole: callAs(owner, { ownerFields: { roles: ['payer'] } }),
    revokedDevice: callAs(owner, { ownerFields: { devices: otherDevices } }),
    closedAccount: callAs(owner, { ownerFields: { status: 'closed' } }),
    deletedUser: callAs(resources.deletedUser),
  };
}
