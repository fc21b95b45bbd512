export * from './outlook';
export * from './segments';
