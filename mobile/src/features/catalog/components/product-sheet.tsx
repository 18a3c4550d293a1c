import type { Product } from '@backoffice/core';
import { useTranslation } from 'react-i18next';
import { Fact, Section, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';

/** A product, for someone who may not edit it. */
export function ProductSheet({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation('catalog');
  const { money, number } = useFormat();
  return (
    <Sheet title={product.name} onClose={onClose}>
      <Fact strong label={t('price')} value={money(product.priceMinor)} />
      <Fact label={t('taxRate')} value={`${number(product.taxRatePct)}%`} />
      {product.sku ? <Fact label={t('sku')} value={product.sku} /> : null}
      {product.barcode ? <Fact label={t('barcode')} value={product.barcode} /> : null}
      {product.addonGroups.map((group) => (
        <Section key={group.id} title={group.name}>
          {group.options.map(({ id, name, priceDeltaMinor }) => (
            <Fact key={id} label={name} value={money(priceDeltaMinor)} />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
