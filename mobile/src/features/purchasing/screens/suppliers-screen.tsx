import { routes, type Supplier } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Initial, ListScreen, RowCard } from '@/components/ui';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { SupplierSheet } from '../components/supplier-sheet';

export function SuppliersScreen() {
  const { t } = useTranslation('purchasing');
  const search = useSearch();
  const list = useList(routes.listSuppliers, { brandId: useScope().brandId, q: search.q });
  const [editing, setEditing] = useState<{ supplier?: Supplier }>();
  const add = { label: t('addSupplier'), onPress: () => setEditing({}) };
  return (
    <ListScreen
      title={t('suppliers')}
      list={list}
      search={search}
      add={add}
      empty={{ icon: 'business-outline', title: t('noSuppliers'), detail: t('noSuppliersDetail'), action: add }}
      row={(supplier) => (
        <RowCard
          lead={<Initial of={supplier.name} />}
          title={supplier.name}
          detail={[supplier.phone, supplier.email].filter(Boolean).join(' · ')}
          onPress={() => setEditing({ supplier })}
        />
      )}
    >
      {editing && <SupplierSheet {...editing} onClose={() => setEditing(undefined)} />}
    </ListScreen>
  );
}
