import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormText } from '@/components/form';
import { Section } from '@/components/ui';
import { useSaveForm } from '@/hooks/use-save-form';
import { useOpen } from '@/navigation/use-open';

export function PasswordScreen() {
  const { t } = useTranslation(['accounts', 'auth']);
  const { back } = useOpen();
  const form = useSaveForm({
    schema: routes.changePassword.input,
    values: { password: '', newPassword: '' },
    save: (valid, send) => send(routes.changePassword, valid),
    done: t('passwordChanged'),
    onSaved: () => back(),
  });
  return (
    <FormScreen form={form} title={t('changePassword')}>
      <Section>
        <FormText form={form} name="password" kind="password" label={t('currentPassword')} />
        <FormText
          form={form}
          name="newPassword"
          kind="newPassword"
          label={t('auth:newPassword')}
          hint={t('auth:passwordHint')}
        />
      </Section>
    </FormScreen>
  );
}
