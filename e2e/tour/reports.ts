import { tab } from '../tour-steps';

export const ways = {
  Reports: ['Reports'],
  Performance: [tab('Team'), 'Performance'],
};
