export * from './changes';
export * from './contract';
export * from './flow';
export * from './payments';
export * from './points';
export * from './pricing';
export * from './refunds';
