import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The web build of AsyncStorage keeps each storage in an IndexedDB database of the same name.
export const storage = { openDatabase: createAsyncStorage };

export const clearAllDatabases = async () => {
  const databases = await indexedDB.databases();
  await Promise.all(
    databases.map(({ name }) => storage.openDatabase(name).clear()),
  );
};
