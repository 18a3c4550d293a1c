import { settings } from '../tour-steps';

export const ways = {
  Settings: settings(),
};
