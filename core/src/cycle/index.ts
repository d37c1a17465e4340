export * from './flowChanges';
export * from './forecast';
export * from './health';
export * from './history';
export {
  createPeriodChanges,
  findPeriodByRecordId,
  getPeriodAction,
  validatePeriodDates,
  type PeriodDates,
  type PeriodEdit,
} from './periodEditing';
export {
  countIntervalDays,
  estimatePeriodEnd,
  mergePeriods,
  type DateInterval,
  type PeriodSpan,
} from './periodSpans';
export * from './prediction';
export * from './schemas';
export * from './settings';
