import { settings } from '../tour-steps';

export const ways = {
  CashDrawer: settings('Cash drawer'),
};
