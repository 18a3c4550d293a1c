import { accountsHandlers } from './accounts';
import { brandsHandlers } from './brands';
import { membersHandlers } from './members';
import { catalogHandlers } from './catalog';
import { stockHandlers } from './stock';
import { ordersHandlers } from './orders';
import { paymentsHandlers } from './payments';
import { customersHandlers } from './customers';
import { menuHandlers } from './menu';
import { purchasingHandlers } from './purchasing';
import { shiftsHandlers } from './shifts';
import { reportsHandlers } from './reports';
import { tillsHandlers } from './tills';
import { activityHandlers } from './activity';
import { importsHandlers } from './imports';
import { exportsHandlers } from './exports';
import { serviceHandlers } from './service';

export const handlers = [
  ...accountsHandlers,
  ...brandsHandlers,
  ...membersHandlers,
  ...catalogHandlers,
  ...stockHandlers,
  ...ordersHandlers,
  ...paymentsHandlers,
  ...customersHandlers,
  ...menuHandlers,
  ...purchasingHandlers,
  ...shiftsHandlers,
  ...reportsHandlers,
  ...tillsHandlers,
  ...activityHandlers,
  ...importsHandlers,
  ...exportsHandlers,
  ...serviceHandlers,
];
