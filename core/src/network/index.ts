export * from './chainage';
export * from './collections';
export * from './roads';
export * from './tariffRows';
export * from './tollNetwork';
