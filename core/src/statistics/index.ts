export * from './dayPattern';
export * from './daySummary';
export * from './overlaps';
export * from './overlapResolution';
export * from './sleepStatistics';
export * from './trends';
