export * from './durations';
export * from './schemas';
export * from './transitions';
