import { grantFields, isOwner, needsPassword, routes, type Membership } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { refreshMe } from '@/services/auth/sign-in';
import { nameOf } from '../members';
import { useRoles } from '../use-roles';
import { useRoleName, useStoreNames } from '../wording';
import { GrantChanges } from './grant-changes';
import { GrantFields } from './grant-fields';
import { LossNotices } from './loss-notices';

export function ChangeGrantSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation('members');
  const [roleName, storeNames] = [useRoleName(), useStoreNames()];
  const { roles, grantOf, coverOf } = useRoles();
  const ofSelf = useScope().membership.id === member.id;
  const form = useRecordForm({
    schema: grantFields,
    record: member,
    valuesOf: ({ role, roleId, storeIds }) => ({ role, roleId, storeIds }),
    together: [['role', 'roleId', 'storeIds']],
    describe: (theirs) =>
      isOwner(theirs) ? roleName(theirs) : t('roleIn', { role: roleName(theirs), stores: storeNames(theirs.storeIds) }),
    async save({ password, ...grant }, send, onlyChanged) {
      await send(routes.updateMembership, { ...onlyChanged(grant), password });
      if (ofSelf) await refreshMe();
    },
    done: t('changeSaved'),
    onSaved: onClose,
  });
  const [before, after] = [grantOf(member), grantOf(useWatch({ control: form.control }))];
  const cover = coverOf(member);
  // Someone whose account is about to be erased can be given nothing more.
  const choices = roles.filter(
    ({ permissions }) => !member.erasesAt || permissions.every((right) => before.permissions.includes(right)),
  );
  return (
    <FormSheet form={form} title={nameOf(member)} onClose={onClose}>
      <GrantFields
        form={form}
        roles={choices}
        asksPassword={needsPassword({ before: member.role, after: after.role, ofSelf })}
      />
      <LossNotices memberId={member.id} leftWith={[after, ...cover]} />
      <GrantChanges before={[before, ...cover]} after={[after, ...cover]} />
    </FormSheet>
  );
}
