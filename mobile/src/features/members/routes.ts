import type { Grant } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { TeamScreen } from './screens/team-screen';
import { InviteScreen } from './screens/invite-screen';
import { MemberScreen } from './screens/member-screen';
import { AccessLogScreen } from './screens/access-log-screen';
import { MyAccessScreen } from './screens/my-access-screen';

export interface MembersParams {
  Team: undefined;
  Invite: (Grant & { email: string }) | undefined;
  AccessLog: { membershipId: string } | undefined;
  MyAccess: undefined;
  Member: { id: string };
}

export const membersScreens: ScreenTable<MembersParams> = {
  Team: { component: TeamScreen, access: 'members.invite' },
  Invite: { component: InviteScreen, access: 'members.invite' },
  Member: { component: MemberScreen, access: 'members.invite' },
  AccessLog: { component: AccessLogScreen, access: 'members.manage' },
  MyAccess: { component: MyAccessScreen, access: 'brand.read' },
};
