import { routes, type Supplier } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Initial, ListScreen, RowCard } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { SupplierSheet } from '../components/supplier-sheet';

export function SuppliersScreen() {
  const { t } = useTranslation(['purchasing', 'stock', 'common']);
  const search = useSearch();
  const { brandId, can } = useScope();
  const [archived, setArchived] = useState(false);
  const list = useList(routes.listSuppliers, { brandId, q: search.q, archived });
  const [editing, setEditing] = useState<{ supplier?: Supplier }>();
  const add = can('suppliers.edit') && { label: t('addSupplier'), onPress: () => setEditing({}) };
  return (
    <ListScreen
      title={t('suppliers')}
      list={list}
      search={search}
      add={add}
      empty={{
        icon: 'business-outline',
        title: t('noSuppliers'),
        ...(add && { detail: t('noSuppliersDetail'), action: add }),
      }}
      filters={
        <Chips
          label={t('status')}
          options={[
            { value: false, label: t('common:all') },
            { value: true, label: t('stock:archivedOnes') },
          ]}
          value={archived}
          onChange={setArchived}
        />
      }
      isFiltered={archived}
      row={(supplier) => (
        <RowCard
          lead={<Initial of={supplier.name} />}
          title={supplier.name}
          detail={[supplier.phone, supplier.email].filter(Boolean).join(' · ')}
          {...(add ? { onPress: () => setEditing({ supplier }) } : { note: supplier.notes })}
        />
      )}
    >
      {editing && <SupplierSheet {...editing} onClose={() => setEditing(undefined)} />}
    </ListScreen>
  );
}
