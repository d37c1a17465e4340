export * from './collections';
export * from './definition';
export * from './fields';
export * from './ids';
export * from './intervals';
export * from './validation';
export * from './versions';
