import { settings, tab } from '../tour-steps';

export const ways = {
  Team: [tab('Team')],
  Invite: [tab('Team'), 'Invite'],
  Member: [tab('Team'), 'Marco'],
  AccessLog: [tab('Team'), 'Access log'],
  MyAccess: settings('My access'),
};
