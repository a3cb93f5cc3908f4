import AsyncStorage from '@react-native-async-storage/async-storage';

/** The id and action of each request of `userId` that has no answer yet. It never holds a proof. */
export function createRequestJournal(userId) {
  const prefix = `request:${userId}:`;
  return {
    addEntry: ({ clientRequestId, action }) =>
      AsyncStorage.setItem(prefix + clientRequestId, action),

    // A storage error must not hide a known answer. The next start settles a leftover entry.
    removeEntry: (clientRequestId) =>
      AsyncStorage.removeItem(prefix + clientRequestId).catch(() => {}),

    async listEntries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const readEntry = async (key) => ({
        clientRequestId: key.slice(prefix.length),
        action: await AsyncStorage.getItem(key),
      });
      return Promise.all(keys.map(readEntry));
    },
  };
}
