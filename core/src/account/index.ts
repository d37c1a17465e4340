export * from './entitlement';
export * from './schemas';
