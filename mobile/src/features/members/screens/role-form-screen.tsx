import {
  languageOf,
  permissionTable,
  routes,
  withBroughtRights,
  type NamedRole,
  type Permission,
} from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton, FormScreen, FormSwitch, FormText, useField } from '@/components/form';
import { Section, type Question } from '@/components/ui';
import { useRead } from '@/hooks/use-read';
import { useRecordForm } from '@/hooks/use-record-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen, useParams } from '@/navigation/use-open';
import { call } from '@/services/api/client';
import { RightsField } from '../components/rights-field';
import { nameOf } from '../members';

const MOST_HOLDERS_NAMED = 20;

export function RoleFormScreen() {
  const { t, i18n } = useTranslation(['members', 'common']);
  const { role: opened, start } = useParams<'RoleForm'>();
  const role = useRead(routes.getRole, { id: opened?.id ?? '' }, { enabled: !!opened }).data ?? opened;
  const { brandId } = useScope();
  const { back } = useOpen();
  const [isDeleted, setIsDeleted] = useState(false);

  function changesInWords(before: Permission[] = [], after: Permission[]): string[] {
    const list = (heading: string, these: Permission[], those: Permission[]) => {
      const others = withBroughtRights(those);
      const rights = withBroughtRights(these).filter((right) => !others.includes(right));
      return rights.length > 0
        ? `${heading}: ${rights.map((right) => permissionTable[right][languageOf(i18n.language)]).join('; ')}`
        : [];
    };
    return [list(t('gains'), after, before), list(t('loses'), before, after)].flat();
  }

  async function whoIsAffected(saved: NamedRole, permissions: Permission[]): Promise<Question | false> {
    const changes = changesInWords(saved.permissions, permissions);
    if (changes.length === 0) return false;
    const { items, nextCursor } = await call(routes.listMemberships, {
      brandId,
      roleId: saved.id,
      limit: MOST_HOLDERS_NAMED,
    });
    const names = items.map(nameOf).join(', ') + (nextCursor ? '…' : '');
    return (
      items.length > 0 && {
        icon: 'people-outline',
        title: t('affectsTitle', { role: saved.name }),
        detail: [t('affects', { names }), ...changes].join('\n\n'),
        confirmLabel: t('common:save'),
        cancelLabel: t('common:keepEditing'),
      }
    );
  }

  const form = useRecordForm({
    schema: routes.createRole.input,
    record: role,
    valuesOf: (saved) => ({
      brandId,
      name: saved?.name ?? start?.name ?? '',
      permissions: saved?.permissions ?? withBroughtRights(start?.permissions ?? []),
      managersMayInvite: saved?.managersMayInvite ?? false,
    }),
    describe: (theirs) => changesInWords(opened?.permissions, theirs?.permissions ?? []).join('. '),
    question: ({ permissions }) => role && whoIsAffected(role, permissions),
    save: (valid, send, onlyChanged) =>
      role ? send(routes.updateRole, onlyChanged(valid)) : send(routes.createRole, valid),
    done: t(role ? 'changeSaved' : 'common:saved'),
    onSaved: () => back(),
  });
  const rights = useField({ form, name: 'permissions' });

  return (
    <FormScreen form={form} isDeleted={isDeleted} title={role?.name ?? t('newRole')}>
      <Section>
        <FormText form={form} name="name" kind="name" label={t('common:name')} hint={t('everyRoleHas')} />
        <FormSwitch
          form={form}
          name="managersMayInvite"
          label={t('managersMayInvite')}
          hint={t('managersMayInviteHint')}
        />
      </Section>
      <RightsField rights={form.getValues('permissions')} onChange={rights.onChange} />
      {role && (
        <DeleteButton
          label={t('deleteRole')}
          question={{ title: t('deleteRoleTitle', { role: role.name }), detail: t('deleteRoleDetail') }}
          remove={(send) => send(routes.deleteRole, { id: role.id })}
          done={t('actions.role_deleted')}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
    </FormScreen>
  );
}
