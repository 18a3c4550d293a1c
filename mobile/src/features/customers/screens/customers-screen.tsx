import { routes } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Initial, ListScreen, RowCard } from '@/components/ui';
import { useImportAction } from '@/features/imports/kinds';
import { useFormat } from '@/hooks/use-format';
import { useList } from '@/hooks/use-read';
import { useScope } from '@/hooks/use-scope';
import { useSearch } from '@/hooks/use-search';
import { useOpen } from '@/navigation/use-open';
import { CustomerSheet } from '../components/customer-sheet';

export function CustomersScreen() {
  const { t } = useTranslation(['customers', 'common']);
  const { brandId, can } = useScope();
  const { open } = useOpen();
  const { number } = useFormat();
  const search = useSearch();
  const customers = useList(routes.listCustomers, { brandId, q: search.q });
  const [isAdding, setIsAdding] = useState(false);
  const add = can('customers.add') ? { label: t('addCustomer'), onPress: () => setIsAdding(true) } : undefined;
  return (
    <ListScreen
      title={t('common:screens.Customers')}
      actions={[useImportAction('customers')]}
      list={customers}
      search={search}
      add={add}
      empty={{ icon: 'people-outline', title: t('noCustomers'), detail: t('noCustomersDetail'), action: add }}
      row={({ id, name, phone, email, points }) => (
        <RowCard
          lead={<Initial of={name} />}
          title={name}
          detail={[phone, email].filter(Boolean).join('\n')}
          figure={t('pointsShort', { points: number(points) })}
          onPress={() => open('CustomerDetail', { id })}
        />
      )}
    >
      {isAdding && (
        <CustomerSheet onSaved={({ id }) => open('CustomerDetail', { id })} onClose={() => setIsAdding(false)} />
      )}
    </ListScreen>
  );
}
