import { transactionsQuery } from '@tich/domain/queries/payment';

export const TEST_POINT = {
  name: 'Cà phê Góc Phố',
  category: 'store',
  address: '12 Hàng Bạc, Hoàn Kiếm',
  lat: 21.0341,
  lng: 105.8525,
};

/** The starting states that function tests, browser tests and benchmarks share. */
export function createTestFactories({ client, fundWallet }) {
  const { store } = client.context;

  /** Returns an account client with the `walletId` of its wallet. */
  async function createUser({ balance = 0, walletKind = 'phone', ...profile } = {}) {
    const account = await client.registerAccount(profile);
    const wallet = await account.call('createWallet', { kind: walletKind });
    if (balance > 0) await fundWallet(wallet.id, balance);
    return { ...account, walletId: wallet.id };
  }

  /** Returns a user with a business wallet, its `point`, and the `target` of the point's code. */
  async function createMerchant({ point: pointFields, ...options } = {}) {
    const user = await createUser({
      fullName: 'Trần Thị Bình',
      ...options,
      walletKind: 'business',
    });
    const point = await user.call('createPaymentPoint', { ...TEST_POINT, ...pointFields });
    return { ...user, point, target: { type: 'code', payload: point.staticQr } };
  }

  return {
    createUser,
    createMerchant,
    fundWallet,
    getBalance: async (walletId) => (await store.get(`wallets/${walletId}`)).balance,
    listTransactions: (ownerId, filters) =>
      store.query(transactionsQuery, { ownerId, ...filters }, { limit: 1000 }),
  };
}
