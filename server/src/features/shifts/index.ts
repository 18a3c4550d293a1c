export { shiftsHandlers } from './shifts';
