import { routes, type Membership } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSheet, FormText } from '@/components/form';
import { Text } from '@/components/ui';
import { useSaveForm } from '@/hooks/useSaveForm';
import { rereadMe } from '@/services/auth/sign-in';
import { useRoleName } from '../wording';

export function TransferSheet({ heir, onClose }: { heir: Membership; onClose: () => void }) {
  const { t } = useTranslation('team');
  const roleName = useRoleName();
  const { input } = routes.transferBrand;
  const form = useSaveForm({
    schema: input,
    values: { membershipId: heir.id, stayAs: 'owner', password: '' },
    save: (valid, send) => send(routes.transferBrand, { id: heir.brandId, ...valid }).then(() => rereadMe()),
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={t('transfer')} submitLabel={t('transfer')} onClose={onClose}>
      <Text>{t('transferDetail', { name: heir.name })}</Text>
      <FormChips
        form={form}
        name="stayAs"
        label={t('stayAs')}
        options={input.shape.stayAs.options.map((value) => ({ value, label: roleName(value) }))}
      />
      <FormText form={form} name="password" kind="password" label={t('password')} />
    </FormSheet>
  );
}
