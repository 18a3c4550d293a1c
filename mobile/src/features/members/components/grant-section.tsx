import { isOwner, type Grant } from '@backoffice/core';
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
  const { role, roleId, storeIds } = grant;
  return (
    <Section title={roleName(grant)} detail={roleId ? undefined : t(`roleHints.${role}`)}>
      <Field label={t('stores')}>
        <Text>{isOwner(grant) ? t('everyStore') : storeIds.length > 0 ? storeNames(storeIds) : t('otherStores')}</Text>
      </Field>
      {children}
      {isOpen ? (
        <Field label={t('rights')}>
          <Rights rights={grant.permissions} />
        </Field>
      ) : (
        <Button kind="link" label={t('showRights')} onPress={() => setIsOpen(true)} className="-my-2" />
      )}
    </Section>
  );
}
