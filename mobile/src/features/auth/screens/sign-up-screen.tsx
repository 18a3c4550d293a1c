import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar, useCloseWhenSpent } from '@/components/form';
import { Button } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { beginSession } from '@/services/auth/sign-in';
import { WelcomePage } from '../components/welcome-page';

export function SignUpScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { back } = useOpen();
  const form = useSaveForm({
    schema: routes.signUp.input,
    values: { name: '', email: '', password: '' },
    save: (valid, send) => send(routes.signUp, valid),
    onSaved: beginSession,
  });
  useCloseWhenSpent(form, back);
  return (
    <WelcomePage title={t('newAccount')}>
      <FormText form={form} name="name" kind="name" icon="person-outline" label={t('common:name')} />
      <FormText
        form={form}
        name="email"
        kind="email"
        autoComplete="email"
        icon="mail-outline"
        label={t('common:email')}
      />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        icon="lock-closed-outline"
        label={t('password')}
        hint={t('passwordHint')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} submitLabel={t('signUp')} />
      <Button kind="link" label={t('signIn')} onPress={back} />
    </WelcomePage>
  );
}
