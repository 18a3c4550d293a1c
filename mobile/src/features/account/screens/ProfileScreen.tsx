import { DELETION_DELAY_DAYS, routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChips, FormScreen, FormText } from '@/components/form';
import { Button, confirm, Section } from '@/components/ui';
import { useAction } from '@/hooks/useSave';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useOpen } from '@/navigation/useOpen';
import { useSession } from '@/services/auth/session';
import { forgetSession, rereadMe, signOut } from '@/services/auth/sign-in';

const languageOptions = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { open, back } = useOpen();
  const user = useSession().me?.user;
  const { run } = useAction();
  const form = useSaveForm({
    schema: routes.updateMe.input,
    values: { name: user?.name, locale: user?.locale },
    save: (valid, send) => send(routes.updateMe, valid).then(() => rereadMe()),
    onSaved: () => back(),
  });
  const requestDeletion = async () => {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('deletion'),
      detail: t('deletionDetail', { days: DELETION_DELAY_DAYS }),
      confirmLabel: t('request'),
    });
    if (isSure) await run((send) => send(routes.requestDeletion, {}).then(() => forgetSession()));
  };
  return (
    <FormScreen form={form} title={t('profile')} subtitle={user?.email}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} />
        <FormChips form={form} name="locale" label={t('language')} options={languageOptions} />
      </Section>
      <Button kind="outline" label={t('changePassword')} onPress={() => open('Password')} />
      <Button kind="outline" label={t('signOut')} onPress={signOut} />
      <Button
        kind="outline"
        label={t('everywhere')}
        onPress={() => run((send) => send(routes.signOut, { everywhere: true }).then(() => forgetSession()))}
      />
      <Button kind="danger" label={t('deletion')} onPress={requestDeletion} />
    </FormScreen>
  );
}
