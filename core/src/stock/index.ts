export * from './contract';
export * from './items';
