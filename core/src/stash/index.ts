export * from './actions';
export * from './draws';
export * from './fold';
export * from './inventory';
export * from './schemas';
export * from './sessionContainers';
export * from './StashIndex';
