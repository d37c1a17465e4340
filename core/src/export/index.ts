export { writeBabyCsv } from './babyCsv';
export { writeCycleCsv } from './cycleCsv';
export { writePregnancyCsv } from './pregnancyCsv';
export type { ExportRange } from './range';
export { runPhase, type Steps } from './steps';
export type { ExportedCsv } from './table';
