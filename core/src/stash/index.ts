export * from './actions';
export * from './draws';
export * from './fold';
export * from './inputs';
export * from './inventory';
export * from './schemas';
export * from './sessionContainers';
export * from './StashIndex';
export { isMeasurableVolume } from './volume';
