import type { Product } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Pill, RowCard } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { ProductPhoto } from './product-photo';

export function ProductRow({ product, onPress }: { product: Product; onPress: () => void }) {
  const { t } = useTranslation('catalog');
  const { money } = useFormat();
  function statusPill() {
    if (!product.active) return <Pill tone="amber" label={t('notForSale')} />;
    if (!product.onlineVisible) return <Pill icon="eye-off-outline" label={t('hiddenOnline')} />;
    return (product.soldOut || product.outOfStock) && <Pill tone="amber" icon="ban-outline" label={t('soldOut')} />;
  }
  return (
    <RowCard
      lead={<ProductPhoto url={product.photoUrl} side={56} />}
      title={product.name}
      figure={money(product.priceMinor)}
      detail={product.addonGroups.map(({ name }) => name).join(' · ')}
      pills={statusPill()}
      onPress={onPress}
    />
  );
}
