import { heldRoleOf, isOwner, needsPassword, routes, storesToOffer, type Invitation } from '@backoffice/core';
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
import { useRoles } from '../use-roles';
import { useStoreNames } from '../wording';

export function InviteScreen() {
  const { t } = useTranslation(['members', 'common']);
  const { back } = useOpen();
  const { brandId, storeId, access } = useScope();
  const { offerable, grantOf } = useRoles();
  const { role, roleId } = offerable.find(({ managersMayInvite }) => managersMayInvite) ?? heldRoleOf('staff');
  const storeNames = useStoreNames();
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useSaveForm({
    schema: routes.invite.input,
    values: {
      brandId,
      email: '',
      role,
      roleId,
      storeIds: storesToOffer(access, grantOf({ role, roleId }), storeId ? [storeId] : []),
      ...useParams<'Invite'>(),
    },
    save: (valid, send) => send(routes.invite, valid),
    onSaved: (made) => setInvitation(made),
  });
  const offer = grantOf(useWatch({ control: form.control }));
  return (
    <FormScreen form={form} title={t('invite')} submitLabel={t('invite')}>
      <Section>
        <FormText form={form} name="email" kind="email" label={t('common:email')} />
        <GrantFields
          form={form}
          roles={offerable}
          asksPassword={needsPassword({ before: null, after: offer.role, ofSelf: false })}
        />
      </Section>
      <Section title={t('able')}>
        <Rights
          rights={offer.permissions}
          stores={isOwner(offer) ? t('everyStore') : offer.storeIds.length > 0 && storeNames(offer.storeIds)}
        />
      </Section>
      {invitation && <InvitationSheet invitation={invitation} onClose={() => back()} />}
    </FormScreen>
  );
}
