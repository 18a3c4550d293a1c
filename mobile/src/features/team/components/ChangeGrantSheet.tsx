import { grantFields, needsPassword, routes, type Membership } from '@backoffice/core';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/form';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';
import { rereadMe } from '@/services/auth/sign-in';
import { GrantFields } from './GrantFields';

export function ChangeGrantSheet({ member, onClose }: { member: Membership; onClose: () => void }) {
  const ofSelf = useScope().membership.id === member.id;
  const form = useSaveForm({
    schema: grantFields,
    values: { role: member.role, storeIds: member.storeIds },
    save: (valid, send) =>
      send(routes.updateMembership, { id: member.id, ...valid }).then(() => (ofSelf ? rereadMe() : undefined)),
    onSaved: onClose,
  });
  const after = useWatch({ control: form.control, name: 'role' });
  return (
    <FormSheet form={form} title={member.name ?? member.email ?? ''} onClose={onClose}>
      <GrantFields form={form} before={member} asksPassword={needsPassword({ before: member.role, after, ofSelf })} />
    </FormSheet>
  );
}
