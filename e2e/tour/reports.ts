import { tab } from '../tour-steps';

export const ways = {
  Reports: ['Reports'],
  Activity: ['Reports', 'Activity'],
  Performance: [tab('Team'), 'Performance'],
};
