export * from './schemas';
export * from './volume';
