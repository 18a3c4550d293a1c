import { grantFields, needsPassword, routes, type Membership } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form';
import { toast } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { rereadMe } from '@/services/auth/sign-in';
import { nameOf } from '../members';
import { GrantChanges } from './grant-changes';
import { GrantFields } from './grant-fields';

export function ChangeGrantSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const { t } = useTranslation('members');
  const ofSelf = useScope().membership.id === member.id;
  const form = useSaveForm({
    schema: grantFields,
    values: { role: member.role, storeIds: member.storeIds },
    async save(valid, send) {
      await send(routes.updateMembership, { id: member.id, ...valid });
      if (ofSelf) await rereadMe();
    },
    onSaved() {
      if (!ofSelf) toast({ title: t('changeSaved') });
      onClose();
    },
  });
  const [role, storeIds = []] = useWatch({ control: form.control, name: ['role', 'storeIds'] });
  return (
    <FormSheet form={form} title={nameOf(member)} onClose={onClose}>
      <GrantFields form={form} asksPassword={needsPassword({ before: member.role, after: role, ofSelf })} />
      <GrantChanges before={member} after={{ role, storeIds }} />
    </FormSheet>
  );
}
