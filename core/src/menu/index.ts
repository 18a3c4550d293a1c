export * from './contract';
export * from './order-size';
export * from './page';
