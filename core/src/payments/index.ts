export * from './cash';
export * from './contract';
export * from './voids';
