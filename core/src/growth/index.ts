export * from './measurements';
export * from './percentiles';
export * from './schemas';
