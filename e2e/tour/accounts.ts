import { settings } from '../tour-steps';

export const ways = {
  Password: settings('Profile', 'Change password'),
  Profile: settings('Profile'),
};
