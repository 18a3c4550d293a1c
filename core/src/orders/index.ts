export * from './contract';
export * from './flow';
