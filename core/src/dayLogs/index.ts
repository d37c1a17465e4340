export * from './catalog';
export * from './editing';
export * from './schemas';
export * from './stage';
export * from './summary';
export * from './warnings';
