import { languageOf, permissionTable, roleTemplates, withBroughtRights } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, IconCircle, ListScreen, Pill, RowCard } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';
import { useNamedRoles } from '../use-roles';

export function RolesScreen() {
  const { t, i18n } = useTranslation('members');
  const language = languageOf(i18n.language);
  const { open } = useOpen();
  const [isStarting, setIsStarting] = useState(false);
  const add = { label: t('newRole'), onPress: () => setIsStarting(true) };
  return (
    <ListScreen
      title={t('roles')}
      list={useNamedRoles()}
      add={add}
      empty={{ icon: 'ribbon-outline', title: t('noRoles'), detail: t('noRolesDetail'), action: add }}
      row={(role) => (
        <RowCard
          lead={<IconCircle name="ribbon-outline" tone="green" />}
          title={role.name}
          detail={withBroughtRights(role.permissions)
            .map((right) => permissionTable[right][language])
            .join(' · ')}
          pills={role.managersMayInvite && <Pill tone="blue" label={t('managersMayInvite')} />}
          onPress={() => open('RoleForm', { role })}
        />
      )}
    >
      {isStarting && (
        <ChoiceSheet
          title={t('startFrom')}
          options={roleTemplates.map((value) => ({
            value,
            label: value.name[language],
            detail: value.about[language],
          }))}
          isSelected={() => false}
          onPick={({ name, permissions, isBuiltIn }) => {
            setIsStarting(false);
            open('RoleForm', { start: { name: isBuiltIn ? '' : name[language], permissions } });
          }}
          onClose={() => setIsStarting(false)}
        />
      )}
    </ListScreen>
  );
}
