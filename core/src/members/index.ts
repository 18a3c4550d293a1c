export * from './assignments-contract';
export * from './contract';
export { grantFields, roleAndStores, type RoleAndStores } from './grant-fields';
export * from './roles-contract';
