import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { useAction } from '@/hooks/use-save';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { WelcomePage } from '../components/welcome-page';

export function ResetPasswordScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { back } = useOpen();
  const mail = useAction();
  const [isMailed, setIsMailed] = useState(false);
  const form = useSaveForm({
    schema: routes.resetPassword.input,
    values: { email: '', code: '', newPassword: '' },
    save: (valid, send) => send(routes.resetPassword, valid),
    done: t('passwordSet'),
    onSaved: () => back(),
  });
  const mailCode = async () => {
    if (await form.trigger('email'))
      await mail.run((send) => send(routes.forgotPassword, { email: form.getValues('email') }), {
        onSaved: () => setIsMailed(true),
      });
  };
  return (
    <WelcomePage title={t('forgot')}>
      <FormText form={form} name="email" kind="email" icon="mail-outline" label={t('common:email')} />
      <Button kind="outline" label={t('mailCode')} busy={mail.isSaving} onPress={mailCode} />
      {isMailed && <Notice title={t('mailed')} />}
      <FormText form={form} name="code" kind="code" icon="key-outline" label={t('code')} />
      <FormText
        form={form}
        name="newPassword"
        kind="newPassword"
        icon="lock-closed-outline"
        label={t('newPassword')}
        hint={t('passwordHint')}
      />
      <SaveBar form={form} submitLabel={t('setPassword')} />
      <Button kind="link" label={t('signIn')} onPress={back} />
    </WelcomePage>
  );
}
