export * from './schemas';
export * from './gestation';
