export * from './protocol';
export * from './timerRules';
