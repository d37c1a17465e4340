export * from './night';
export * from './time';
export * from './pickedTime';
export * from './months';
