import { customerHandlers } from './customers';
import { searchHandler } from './search';

export { findOrAddCustomer } from './find-or-add';

export const customersHandlers = [searchHandler, ...customerHandlers];
