export * from './contract';
export * from './codes';
