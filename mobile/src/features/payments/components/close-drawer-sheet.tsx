import { routes } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText, StoreField } from '@/components/form';
import { useFormat } from '@/hooks/use-format';
import { useSaveForm } from '@/hooks/use-save-form';
import { useScope } from '@/hooks/use-scope';
import { useOpen } from '@/navigation/use-open';
import { call } from '@/services/api/client';
import { useDifference } from '../use-difference';

export function CloseDrawerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['payments', 'common']);
  const { money } = useFormat();
  const { open } = useOpen();
  const difference = useDifference();
  const form = useSaveForm({
    schema: routes.closeDrawer.input,
    values: { storeId: useScope().storeId ?? undefined, countedMinor: undefined, leftMinor: undefined, note: '' },
    async question({ storeId, countedMinor }) {
      const { cashInDrawerMinor: expected = 0 } = await call(routes.getStoreSummary, { id: storeId });
      return (
        countedMinor !== expected && {
          icon: 'warning-outline',
          title: t('differsTitle', { difference: difference(countedMinor - expected) }),
          detail: t('differsDetail', { expected: money(expected), counted: money(countedMinor) }),
          confirmLabel: t('closeAnyway'),
          cancelLabel: t('countAgain'),
        }
      );
    },
    save: (count, send) => send(routes.closeDrawer, count),
    done: t('drawerClosed'),
    onSaved() {
      onClose();
      open('DrawerCloses');
    },
  });
  return (
    <FormSheet form={form} title={t('closeDrawer')} submitLabel={t('closeDrawer')} onClose={onClose}>
      <StoreField form={form} name="storeId" />
      <FormNumber form={form} name="countedMinor" kind="money" label={t('counted')} hint={t('countedHint')} />
      <FormNumber form={form} name="leftMinor" kind="money" label={t('left')} hint={t('leftHint')} />
      <FormText form={form} name="note" label={t('common:note')} />
    </FormSheet>
  );
}
