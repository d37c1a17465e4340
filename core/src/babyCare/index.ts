export * from './breastFeeds';
export * from './napPrediction';
export * from './newborn';
export * from './schemas';
