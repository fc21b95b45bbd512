export * from './complaint';
export * from './responses';
export * from './schemas';
export * from './stateMachine';
export * from './statuses';
export * from './validation';
