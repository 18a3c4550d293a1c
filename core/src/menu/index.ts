export * from './contract';
export * from './page';
