import { rightsOf, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar } from '@/components/form';
import { Button, confirm, Placeholder, Screen, Section } from '@/components/ui';
import { Rights } from '@/features/members/components/rights';
import { useRoleName } from '@/features/members/wording';
import { useAction } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';
import { chooseBrand, useSession } from '@/services/auth/session';
import { rereadMe, signOut } from '@/services/auth/sign-in';
import { OpenInAppButton } from '../components/open-in-app-button';

export function AcceptInviteScreen() {
  const { t } = useTranslation('auth');
  const roleName = useRoleName();
  const { me, invite } = useSession();
  const id = invite?.id ?? '';
  const offer = me?.invites.find((candidate) => candidate.id === id);
  const action = useAction();
  const form = useSaveForm({
    schema: routes.acceptInvite.input,
    values: { code: invite?.code ?? '' },
    async save(valid, send) {
      const { brandId } = await send(routes.acceptInvite, { id, ...valid });
      await rereadMe();
      chooseBrand(brandId);
    },
  });
  const decline = async () => {
    const isSure = await confirm({
      icon: 'close-circle-outline',
      title: t('declineTitle'),
      detail: t('declineDetail'),
      confirmLabel: t('decline'),
    });
    if (isSure && (await action.run((send) => send(routes.declineInvite, { id })))) await signOut();
  };
  return (
    <Screen title={t('acceptInvite')} footer={offer && <SaveBar form={form} submitLabel={t('accept')} />}>
      {offer ? (
        <>
          <Section title={t('offer', { brand: offer.brandName, role: roleName(offer.role) })}>
            <FormText form={form} name="code" kind="code" label={t('code')} hint={t('codeHint')} />
          </Section>
          <Section title={t('youCan')}>
            <Rights role={offer.role} rights={rightsOf(offer.role)} />
          </Section>
          <Button kind="danger" label={t('decline')} onPress={decline} />
        </>
      ) : (
        <Placeholder
          icon="mail-outline"
          title={t('noInvite')}
          detail={t('noInviteDetail', { email: me?.user.email })}
          action={{ label: t('otherAccount'), onPress: () => signOut({ invite }) }}
        />
      )}
      <OpenInAppButton />
      <Button kind="link" label={t('notNow')} onPress={() => useSession.setState({ invite: undefined })} />
    </Screen>
  );
}
