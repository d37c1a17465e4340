export * from './eruptions';
export * from './schemas';
export * from './teeth';
