export * from './birth';
export * from './duplicates';
export * from './ending';
export * from './gestation';
export * from './schemas';
export * from './setup';
