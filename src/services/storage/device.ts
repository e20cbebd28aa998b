import { createAsyncStorage } from '@react-native-async-storage/async-storage'

/**
 * SQLite on phones, IndexedDB in a browser. `setMany` is one transaction in
 * both, and nothing joins it with `removeMany`. On phones `getMany` leaves out
 * the keys that are missing.
 */
export const device = createAsyncStorage('miminare')
