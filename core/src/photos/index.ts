export * from './comparison';
export * from './files';
export * from './schemas';
