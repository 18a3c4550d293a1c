import type { Grant, NamedRole } from '@backoffice/core';
import type { ScreenTable } from '@/navigation/screen-table';
import { RoleFormScreen } from './screens/role-form-screen';
import { RolesScreen } from './screens/roles-screen';
import { TeamScreen } from './screens/team-screen';
import { InviteScreen } from './screens/invite-screen';
import { MemberScreen } from './screens/member-screen';
import { AccessLogScreen } from './screens/access-log-screen';
import { MyAccessScreen } from './screens/my-access-screen';

export interface MembersParams {
  Team: undefined;
  Invite: (Pick<Grant, 'role' | 'roleId' | 'storeIds'> & { email: string }) | undefined;
  Roles: undefined;
  RoleForm: { role?: NamedRole; start?: Pick<NamedRole, 'name' | 'permissions'> };
  AccessLog: { membershipId: string } | undefined;
  MyAccess: undefined;
  Member: { id: string };
}

export const membersScreens: ScreenTable<MembersParams> = {
  Team: { component: TeamScreen, access: 'members.read' },
  Invite: { component: InviteScreen, access: 'members.invite' },
  Member: { component: MemberScreen, access: 'members.read' },
  AccessLog: { component: AccessLogScreen, access: 'members.manage' },
  Roles: { component: RolesScreen, access: 'roles.manage' },
  RoleForm: { component: RoleFormScreen, access: 'roles.manage' },
  MyAccess: { component: MyAccessScreen, access: 'brand.read' },
};
