export * from './night';
export * from './time';
