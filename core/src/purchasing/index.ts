export * from './contract';
export * from './costs';
export * from './flow';
export * from './receipts';
export * from './reorder';
