export * from './cautions';
export * from './conflicts';
export { groupDosesByMedicine, identifyMedicine, isSameMedicine } from './identity';
export { DOSE_HISTORY_DAY_COUNT, getDefaultLimits, type MedicationHistory } from './limits';
export { hasScheduleEnded, selectLatestSchedules } from './schedules';
export * from './schemas';
export * from './search';
export * from './status';
