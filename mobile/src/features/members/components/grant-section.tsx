import { rightsOf, type Grant } from '@backoffice/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form';
import { Button, Section, Text } from '@/components/ui';
import { useRoleName, useStoreNames } from '../wording';
import { Rights } from './rights';

const MOST_STORES_NAMED = 4;

/** A role and its stores, which opens out to every store and right. */
export function GrantSection({
  grant,
  startsOpen,
  children,
}: {
  grant: Grant;
  startsOpen?: boolean;
  children?: ReactNode;
}) {
  const { t } = useTranslation('members');
  const [isOpen, setIsOpen] = useState(startsOpen);
  const [roleName, storeNames] = [useRoleName(), useStoreNames(isOpen ? Infinity : MOST_STORES_NAMED, '\n')];
  const { role, storeIds } = grant;
  return (
    <Section title={roleName(role)} detail={t(`roleHints.${role}`)}>
      <Field label={t('stores')}>
        <Text>{storeIds.length > 0 ? storeNames(storeIds) : t('everyStore')}</Text>
      </Field>
      {children}
      {isOpen ? (
        <Field label={t('rights')}>
          <Rights role={role} rights={rightsOf(role)} />
        </Field>
      ) : (
        <Button kind="link" label={t('showRights')} onPress={() => setIsOpen(true)} className="-my-2" />
      )}
    </Section>
  );
}
