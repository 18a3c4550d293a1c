import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChips, FormScreen, FormText } from '@/components/form';
import { confirm, LinkRow, Section } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';
import { forgetSession, rereadMe, signOut } from '@/services/auth/sign-in';
import { DeletionButton } from '../components/deletion-button';

const languageOptions = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function ProfileScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { open, back } = useOpen();
  const user = useSession().me?.user;
  const { run } = useAction();
  const form = useSaveForm({
    schema: routes.updateMe.input,
    values: { name: user?.name, locale: user?.locale },
    save: (valid, send) => send(routes.updateMe, valid).then(() => rereadMe()),
    onSaved: () => back(),
  });
  const signOutEverywhere = async () => {
    const isSure = await confirm({
      icon: 'phone-portrait-outline',
      title: t('everywhere'),
      detail: t('everywhereDetail'),
      confirmLabel: t('signOut'),
    });
    if (isSure) await run((send) => send(routes.signOut, { everywhere: true }).then(() => forgetSession()));
  };
  return (
    <FormScreen form={form} title={t('profile')} subtitle={user?.email}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormChips form={form} name="locale" label={t('language')} options={languageOptions} />
      </Section>
      <Section>
        <LinkRow icon="lock-closed-outline" tone="blue" label={t('changePassword')} onPress={() => open('Password')} />
        <LinkRow icon="log-out-outline" tone="grey" label={t('signOut')} onPress={signOut} />
        <LinkRow icon="phone-portrait-outline" tone="grey" label={t('everywhere')} onPress={signOutEverywhere} />
      </Section>
      <DeletionButton />
    </FormScreen>
  );
}
