import { accountsRoutes } from './accounts/contract';
import { brandsRoutes } from './brands/contract';
import { membersRoutes } from './members/contract';
import { catalogRoutes } from './catalog/contract';
import { stockRoutes } from './stock/contract';
import { ordersRoutes } from './orders/contract';
import { paymentsRoutes } from './payments/contract';
import { customersRoutes } from './customers/contract';
import { menuRoutes } from './menu/contract';
import { purchasingRoutes } from './purchasing/contract';
import { shiftsRoutes } from './shifts/contract';
import { reportsRoutes } from './reports/contract';
import { tillsRoutes } from './tills/contract';
import { activityRoutes } from './activity/contract';
import { importsRoutes } from './imports/contract';
import { exportsRoutes } from './exports/contract';
import type { Route } from './contract/route';
import { serviceRoutes } from './contract/service';

export const routes = {
  ...serviceRoutes,
  ...accountsRoutes,
  ...brandsRoutes,
  ...membersRoutes,
  ...catalogRoutes,
  ...stockRoutes,
  ...ordersRoutes,
  ...paymentsRoutes,
  ...customersRoutes,
  ...menuRoutes,
  ...purchasingRoutes,
  ...shiftsRoutes,
  ...reportsRoutes,
  ...tillsRoutes,
  ...activityRoutes,
  ...importsRoutes,
  ...exportsRoutes,
};

export type RouteName = keyof typeof routes;

/** The route's `operationId`. */
export const nameOfRoute = (route: Route): RouteName | undefined =>
  (Object.keys(routes) as RouteName[]).find((name) => routes[name] === route);
