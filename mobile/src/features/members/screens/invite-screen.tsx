import { needsPassword, rightsOf, routes, type Invitation } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';
import { GrantFields } from '../components/grant-fields';
import { InvitationSheet } from '../components/invitation-sheet';
import { Rights } from '../components/rights';
import { useStoreNames } from '../wording';

export function InviteScreen() {
  const { t } = useTranslation(['members', 'common']);
  const { back } = useOpen();
  const { brandId, storeId } = useScope();
  const storeNames = useStoreNames();
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useSaveForm({
    schema: routes.invite.input,
    values: { brandId, email: '', role: 'staff', storeIds: storeId ? [storeId] : [], ...useParams<'Invite'>() },
    save: (valid, send) => send(routes.invite, valid),
    onSaved: (made) => setInvitation(made),
  });
  const [role, storeIds = []] = useWatch({ control: form.control, name: ['role', 'storeIds'] });
  return (
    <FormScreen form={form} title={t('invite')} submitLabel={t('invite')}>
      <Section>
        <FormText form={form} name="email" kind="email" label={t('common:email')} />
        <GrantFields form={form} asksPassword={needsPassword({ before: null, after: role, ofSelf: false })} />
      </Section>
      <Section title={t('able')}>
        <Rights
          role={role}
          rights={rightsOf(role)}
          stores={role === 'owner' ? t('everyStore') : storeIds.length > 0 && storeNames(storeIds)}
        />
      </Section>
      {invitation && <InvitationSheet invitation={invitation} onClose={() => back()} />}
    </FormScreen>
  );
}
