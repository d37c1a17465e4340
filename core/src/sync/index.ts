export * from './protocol';
export * from './timerRules';
export * from './tombstones';
