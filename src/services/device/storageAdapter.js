import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named store is an SQLite database, in which setMany is one transaction.
export const storageAdapter = { openDatabase: createAsyncStorage };
