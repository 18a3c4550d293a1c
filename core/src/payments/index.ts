export * from './cash';
export * from './contract';
