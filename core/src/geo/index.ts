export * from './bounds';
export * from './lines';
export * from './locatePosition';
export * from './positions';
export * from './restAreaLists';
export type { RestAreaRelation, Travel } from './restAreaRelations';
export * from './roadKm';
export * from './simplifyLine';
export * from './starterLines';
