import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar } from '@/components/form';
import { Button, Placeholder, Screen, Section } from '@/components/ui';
import { Rights } from '@/features/members/components/rights';
import { useRoleName } from '@/features/members/wording';
import { useAction } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';
import { useSession } from '@/services/auth/session';
import { refreshMe, signOut } from '@/services/auth/sign-in';
import { OpenInAppButton } from '../components/open-in-app-button';

function Invitation({ id }: { id: string }) {
  const { t } = useTranslation('auth');
  const roleName = useRoleName();
  const { me, invite, linkCodes } = useSession();
  const offer = me?.invites.find((candidate) => candidate.id === id);
  const action = useAction();
  const form = useSaveForm({
    schema: routes.acceptInvite.input,
    values: { code: linkCodes?.[id] ?? '' },
    // Finding the invitation accepted opens its brand.
    save: (valid, send) => send(routes.acceptInvite, { id, ...valid }).then(() => refreshMe()),
    done: t('joined', { brand: offer?.brandName }),
  });

  function decline() {
    const code = form.getValues('code').trim() || undefined;
    return action.run((send) => send(routes.declineInvite, { id, code }), {
      question: {
        icon: 'close-circle-outline',
        title: t('declineTitle'),
        detail: t(code ? 'declineDetail' : 'hideDetail'),
        confirmLabel: t('decline'),
      },
      onSaved: signOut,
    });
  }

  return (
    <Screen title={t('acceptInvite')} footer={offer && <SaveBar form={form} submitLabel={t('accept')} />}>
      {offer ? (
        <>
          <Section title={t('offer', { brand: offer.brandName, role: roleName(offer) })}>
            <FormText form={form} name="code" kind="code" label={t('code')} hint={t('codeHint')} />
          </Section>
          <Section title={t('youCan')}>
            <Rights rights={offer.permissions} />
          </Section>
          <Button kind="danger" label={t('decline')} onPress={decline} />
        </>
      ) : (
        <Placeholder
          icon="mail-outline"
          title={t('noInvite')}
          detail={t('noInviteDetail', { email: me?.user.email })}
          action={{ label: t('otherAccount'), onPress: () => signOut({ invite, linkCodes }) }}
        />
      )}
      <OpenInAppButton />
      <Button kind="link" label={t('notNow')} onPress={() => useSession.setState({ invite: undefined })} />
    </Screen>
  );
}

export function AcceptInviteScreen() {
  const { id = '', openedAt } = useSession().invite ?? {};
  // Each link that is opened starts the form afresh, with its own code.
  return <Invitation key={`${id} ${openedAt}`} id={id} />;
}
