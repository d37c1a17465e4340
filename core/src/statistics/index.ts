export * from './dayPattern';
export * from './daySummary';
export * from './sleepStatistics';
export * from './trends';
