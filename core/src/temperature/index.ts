export * from './advice';
export * from './episodes';
export * from './schemas';
