import { useTranslation } from 'react-i18next';
import type { IconAction } from '@/components/ui';
import { useOpen } from '@/navigation/use-open';

/** The screen that imports each kind of file, and the one that then shows it. */
export const importScreens = {
  products: { importer: 'ImportProducts', list: 'Catalog' },
  stock: { importer: 'ImportStock', list: 'Inventory' },
  customers: { importer: 'ImportCustomers', list: 'Customers' },
} as const;
export type ImportKind = keyof typeof importScreens;

export function useImportKinds(): ImportKind[] {
  const { canOpen } = useOpen();
  return (Object.keys(importScreens) as ImportKind[]).filter((kind) => canOpen(importScreens[kind].importer));
}

/** For a list's header, if the person may import its records. */
export function useImportAction(kind: ImportKind): IconAction | undefined {
  const { t } = useTranslation('imports');
  const { open, canOpen } = useOpen();
  const { importer } = importScreens[kind];
  if (!canOpen(importer)) return undefined;
  return { icon: 'cloud-upload-outline', label: t(`actions.${kind}`), onPress: () => open(importer) };
}
