export * from './content';
export * from './feeds';
export * from './fields';
export * from './local';
export * from './reference';
export * from './responses';
