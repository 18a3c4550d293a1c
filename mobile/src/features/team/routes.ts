import type { Grant } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { TeamScreen } from './screens/TeamScreen';
import { InviteScreen } from './screens/InviteScreen';
import { MemberScreen } from './screens/MemberScreen';
import { AccessLogScreen } from './screens/AccessLogScreen';
import { MyAccessScreen } from './screens/MyAccessScreen';

export interface TeamParams {
  Team: undefined;
  Invite: (Grant & { email: string }) | undefined;
  AccessLog: { membershipId: string } | undefined;
  MyAccess: undefined;
  Member: { id: string };
}

export const teamScreens: ScreenTable<TeamParams> = {
  Team: { component: TeamScreen, access: 'members.invite' },
  Invite: { component: InviteScreen, access: 'members.invite' },
  Member: { component: MemberScreen, access: 'members.invite' },
  AccessLog: { component: AccessLogScreen, access: 'members.manage' },
  MyAccess: { component: MyAccessScreen, access: 'brand.read' },
};
