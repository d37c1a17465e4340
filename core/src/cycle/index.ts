export * from './flowChanges';
export * from './forecast';
export * from './health';
export * from './history';
export {
  createPeriodChanges,
  findPeriodByRecordId,
  getLoggedDates,
  getPeriodAction,
  validatePeriodDates,
  type PeriodAction,
  type PeriodDates,
  type PeriodEdit,
} from './periodEditing';
export { countIntervalDays, estimatePeriodEnd, type DateInterval } from './periodSpans';
export * from './prediction';
export { isRecoveryDate } from './pregnancyOverlap';
export * from './schemas';
export * from './settings';
export * from './setup';
