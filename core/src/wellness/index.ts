export * from './schemas';
export * from './timers';
