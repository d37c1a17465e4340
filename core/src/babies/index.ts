export * from './babyDetails';
export * from './events';
export * from './schemas';
export * from './twins';
