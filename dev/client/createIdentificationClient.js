import { IMPORT_BATCH_SIZE } from '@tich/domain/identification';
import { membersQuery, pointCheckInsQuery } from '@tich/domain/queries/identification';
import { setRoleByPhone } from '../../backend/services/identification/roleRequestService.js';

export const DEFAULT_IDENTIFICATION_POINT = {
  name: 'Lớp 10A1',
  purpose: 'attendance',
  address: '8 Hai Bà Trưng, Hoàn Kiếm',
  lat: 21.0237,
  lng: 105.8553,
  isMembersOnly: true,
};

/** Acts as the administrator of `point`, and as the people who come to it. */
function createPointClient({ store }, admin, point) {
  const pointId = point.id;
  const call = (name, input) => admin.call(name, { pointId, ...input });
  const getLiveCode = async () => (await call('getLiveCodes')).codes[0].qrPayload;

  /** Scans a code, the live one by default, and returns what Confirm Check-in would send. */
  async function createCheckInParams(account, { payload, ...choices } = {}) {
    const input = { payload: payload ?? (await getLiveCode()) };
    const { ticket, direction } = await account.call('resolveCheckIn', input);
    return { pointId, ticket, direction, ...choices };
  }

  /** Previews CSV `text` and saves its changes, as the app does. Returns the preview. */
  async function importRoster(text) {
    const base64 = Buffer.from(text).toString('base64');
    const preview = await call('previewRoster', { fileName: 'roster.csv', base64 });
    for (let offset = 0; offset < preview.changes.length; offset += IMPORT_BATCH_SIZE) {
      const members = preview.changes.slice(offset, offset + IMPORT_BATCH_SIZE);
      await call('importMembers', { members });
    }
    return preview;
  }

  return {
    ...point,
    admin,
    call,
    getLiveCode,
    createCheckInParams,
    importRoster,
    update: (changes) => call('updateIdentificationPoint', { ...point, ...changes }),
    getPosterCode: async () =>
      (await store.get(`identificationPoints/${pointId}/codes/poster`)).qrPayload,
    /** `person` is an account client, or just a `fullName`. */
    addMember: ({ fullName, phone }, fields) => call('addMember', { fullName, phone, ...fields }),
    checkIn: async (account, choices, options) =>
      account.sendRequest('checkIn', await createCheckInParams(account, choices), options),
    listMembers: (filters) => store.query(membersQuery, { pointId, ...filters }, { limit: 1000 }),
    listCheckIns: (filters) =>
      store.query(pointCheckInsQuery, { pointId, ...filters }, { limit: 1000 }),
  };
}

/** The identification steps that the seed, the tests and the benchmarks share. */
export function createIdentificationClient({ context, openAccount, registerAccount }) {
  /** Grants `pointAdmin` as the operator does, and returns the account with a renewed token. */
  async function grantAdminRole(account) {
    await setRoleByPhone(context, { phone: account.phone, role: 'pointAdmin', isGranted: true });
    const session = await account.call('renewSession');
    return { ...account, ...openAccount({ ...account.login, ...session }) };
  }

  async function createAdmin(profile) {
    return grantAdminRole(await registerAccount({ fullName: 'Phạm Thu Hà', ...profile }));
  }

  const openPoint = (admin, point) => createPointClient(context, admin, point);

  async function createPoint({ admin, ...fields } = {}) {
    const owner = admin ?? (await createAdmin());
    const input = { ...DEFAULT_IDENTIFICATION_POINT, ...fields };
    return openPoint(owner, await owner.call('createIdentificationPoint', input));
  }

  return { grantAdminRole, createAdmin, createPoint, openPoint };
}
