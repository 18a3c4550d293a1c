import { needsPassword, routes, type Invitation } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useScope } from '@/hooks/useScope';
import { useOpen } from '@/navigation/useOpen';
import { GrantFields } from '../components/GrantFields';
import { InvitationSheet } from '../components/InvitationSheet';

export function InviteScreen() {
  const { t } = useTranslation(['team', 'common']);
  const { back } = useOpen();
  const { brandId, storeId } = useScope();
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useSaveForm({
    schema: routes.invite.input,
    values: { brandId, email: '', role: 'staff', storeIds: storeId ? [storeId] : [] },
    save: (valid, send) => send(routes.invite, valid),
    onSaved: (made) => setInvitation(made),
  });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <FormScreen form={form} title={t('invite')} submitLabel={t('invite')}>
      <Section>
        <FormText form={form} name="email" kind="email" label={t('common:email')} />
        <GrantFields form={form} asksPassword={needsPassword({ before: null, after: role, ofSelf: false })} />
      </Section>
      {invitation && <InvitationSheet invitation={invitation} onClose={() => back()} />}
    </FormScreen>
  );
}
