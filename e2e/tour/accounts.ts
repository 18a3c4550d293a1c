import { settings } from '../tour-steps';

export const ways = {
  Devices: settings('Profile', 'Devices'),
  Password: settings('Profile', 'Change password'),
  Profile: settings('Profile'),
};
