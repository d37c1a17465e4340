export * from './powerPump';
export * from './reminders';
export * from './schemas';
export * from './supply';
export * from './trends';
export * from './volume';
