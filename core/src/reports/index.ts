export * from './contract';
export * from './ranges';
