import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChips, FormScreen, FormText } from '@/components/form';
import { LinkRow, Section } from '@/components/ui';
import { useRecordForm } from '@/hooks/use-record-form';
import { useAction } from '@/hooks/use-save';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';
import { forgetSession, refreshMe, signOut } from '@/services/auth/sign-in';
import { DeletionButton } from '../components/deletion-button';

const languageOptions = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function ProfileScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { open, back, canOpen } = useOpen();
  const user = useSession().me?.user;
  const { run } = useAction();
  const form = useRecordForm({
    schema: routes.updateMe.input,
    record: user,
    valuesOf: (saved) => ({ name: saved?.name, locale: saved?.locale }),
    save(valid, send, onlyChanged) {
      const { name, locale } = onlyChanged(valid);
      return send(routes.updateMe, { name, locale }).then(() => refreshMe());
    },
    onSaved: () => back(),
  });
  const signOutEverywhere = () =>
    run((send) => send(routes.signOut, { everywhere: true }).then(() => forgetSession()), {
      question: {
        icon: 'phone-portrait-outline',
        title: t('everywhere'),
        detail: t('everywhereDetail'),
        confirmLabel: t('signOut'),
      },
    });
  return (
    <FormScreen form={form} title={t('profile')} subtitle={user?.email}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormChips form={form} name="locale" label={t('language')} options={languageOptions} />
      </Section>
      <Section>
        <LinkRow icon="lock-closed-outline" tone="blue" label={t('changePassword')} onPress={() => open('Password')} />
        {canOpen('Devices') && (
          <LinkRow icon="phone-portrait-outline" tone="teal" label={t('devices')} onPress={() => open('Devices')} />
        )}
        <LinkRow icon="log-out-outline" tone="grey" label={t('signOut')} onPress={signOut} />
        <LinkRow icon="phone-portrait-outline" tone="grey" label={t('everywhere')} onPress={signOutEverywhere} />
      </Section>
      <DeletionButton />
    </FormScreen>
  );
}
