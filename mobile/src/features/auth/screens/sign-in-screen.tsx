import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormText, SaveBar } from '@/components/form';
import { Button } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';
import { useSession } from '@/services/auth/session';
import { beginSession } from '@/services/auth/sign-in';
import { WelcomePage } from '../components/welcome-page';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { open } = useOpen();
  const { invite } = useSession();
  const form = useSaveForm({
    schema: routes.signIn.input,
    values: { email: '', password: '' },
    save: (valid, send) => send(routes.signIn, valid),
    onSaved: beginSession,
    failureTitle: t('signInFailed'),
  });
  return (
    <WelcomePage title={t(invite ? 'youAreInvited' : 'welcome')}>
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
        kind="password"
        icon="lock-closed-outline"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} submitLabel={t('signIn')} />
      <Button kind="outline" label={t('signUp')} onPress={() => open('SignUp')} />
      <Button kind="link" label={t('forgot')} onPress={() => open('ResetPassword')} />
    </WelcomePage>
  );
}
