export { activityHandlers } from './listing';
