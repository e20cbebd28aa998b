export {
  clearProgress,
  readRecord,
  readRecords,
  retryStorage,
  transact,
} from './database'
export type { Transaction } from './draft'
export { mirrorRecord, watchRecords } from './mirrors'
export {
  defineEntries,
  defineFamily,
  defineRecord,
  defineTable,
  type StoredRecord,
} from './records'
export { type StorageProblem, useStorageStatus } from './status'
