import { heldRoleOf, routes, type Membership } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSheet, FormText, PickerBox, useField } from '@/components/form';
import { LookupSheet, Notice } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useStores } from '@/hooks/use-stores';
import { refreshMe } from '@/services/auth/sign-in';
import { mayInherit, nameOf } from '../members';
import { useRoleName } from '../wording';
import { LossNotices } from './loss-notices';

function HeirSheet(sheet: { selectedId?: string; onPick: (heir: Membership) => void; onClose: () => void }) {
  const { t } = useTranslation('members');
  const roleName = useRoleName();
  const { brandId, membership } = useScope();
  const search = useSearch();
  const members = useList(routes.listMemberships, { brandId, status: 'active', q: search.q });
  return (
    <LookupSheet
      {...sheet}
      title={t('heir')}
      search={search}
      list={{ ...members, data: members.data?.filter((member) => member.id !== membership.id && mayInherit(member)) }}
      describe={(member) => ({ label: nameOf(member), detail: `${roleName(member)} · ${member.email}` })}
    />
  );
}

export function TransferSheet({ to, onClose }: { to?: Membership; onClose: () => void }) {
  const { t } = useTranslation('members');
  const roleName = useRoleName();
  const { id: ownId, brandId, brandName: brand } = useScope().membership;
  const storeIds = (useStores().data ?? []).map(({ id }) => id);
  const [heir, setHeir] = useState(to);
  const [isPicking, setIsPicking] = useState(false);
  const { input } = routes.transferBrand;
  const form = useSaveForm({
    schema: input,
    values: { membershipId: to?.id, stayAs: 'owner', password: '' },
    save: (valid, send) => send(routes.transferBrand, { id: brandId, ...valid }).then(() => refreshMe()),
    done: t('transferred', { name: heir?.name, brand }),
    onSaved: onClose,
  });
  const heirField = useField({ form, name: 'membershipId' });
  const stayAs = useWatch({ control: form.control, name: 'stayAs' });
  const pick = (picked: Membership) => {
    setHeir(picked);
    heirField.onChange(picked.id);
    setIsPicking(false);
  };
  return (
    <FormSheet form={form} title={t('transfer')} submitLabel={t('transfer')} onClose={onClose}>
      <PickerBox
        label={t('heir')}
        shown={heir && nameOf(heir)}
        error={heirField.error}
        onPress={() => setIsPicking(true)}
      />
      {heir && <Notice title={t('transferDetail', { name: heir.name, brand })} />}
      <FormChips
        form={form}
        name="stayAs"
        label={t('stayAs')}
        hint={t(`stayHints.${stayAs}`)}
        options={input.shape.stayAs.options.map((value) => ({ value, label: roleName({ role: value }) }))}
      />
      {stayAs !== 'owner' && <LossNotices memberId={ownId} leftWith={[{ ...heldRoleOf(stayAs), storeIds }]} />}
      <FormText form={form} name="password" kind="password" label={t('password')} />
      {isPicking && <HeirSheet selectedId={heir?.id} onPick={pick} onClose={() => setIsPicking(false)} />}
    </FormSheet>
  );
}
