import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar } from '@/components/form';
import { useSaveForm } from '@/hooks/useSaveForm';
import { useOpen } from '@/navigation/useOpen';
import { WelcomePage } from '../components/WelcomePage';
import { Button, toast } from '@/components/ui';
import { useAction } from '@/hooks/useSave';

export function ResetPasswordScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { back } = useOpen();
  const mail = useAction();
  const form = useSaveForm({
    schema: routes.resetPassword.input,
    values: { email: '', code: '', newPassword: '' },
    save: (valid, send) => send(routes.resetPassword, valid),
    onSaved: () => {
      toast({ title: t('passwordSet') });
      back();
    },
  });
  const mailCode = async () => {
    if (await mail.run((send) => send(routes.forgotPassword, { email: form.getValues('email') })))
      toast({ tone: 'amber', title: t('mailed') });
  };
  return (
    <WelcomePage title={t('forgot')}>
      <FormText form={form} name="email" kind="email" icon="mail-outline" label={t('common:email')} />
      <Button kind="outline" label={t('mailCode')} busy={mail.isSaving} onPress={mailCode} />
      <FormText form={form} name="code" kind="code" icon="key-outline" label={t('code')} />
      <FormText
        form={form}
        name="newPassword"
        kind="newPassword"
        icon="lock-closed-outline"
        label={t('newPassword')}
        hint={t('passwordHint')}
      />
      <SaveBar form={form} />
      <Button kind="link" label={t('signIn')} onPress={back} />
    </WelcomePage>
  );
}
