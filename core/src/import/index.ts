export {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  TrackerFileError,
  type TrackerFileErrorCode,
} from './errors';
export * from './parseTrackerCsv';
export * from './planImport';
export * from './questions';
export { parseTimestamp } from './timestamps';
export * from './types';
