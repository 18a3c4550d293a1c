import { limits } from '@backoffice/core';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form';
import { Button, Section } from '@/components/ui';
import { useProductsForSale } from '@/features/catalog/use-catalog';
import { useFormat } from '@/hooks/use-format';
import type { SaleForm } from '../sale-form';
import { identityOf, type SaleLines } from '../use-sale-lines';
import { DiscountSheet } from './discount-sheet';
import { ProductPicker } from './product-picker';
import { RefusalNotice } from './refusal-notice';
import { Totals } from './totals';
import { UnitsRow } from './units-row';

export function SaleProducts({ form, lines, mayDiscount }: { form: SaleForm; lines: SaleLines; mayDiscount: boolean }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const [sheet, setSheet] = useState<'products' | 'discount'>();
  const close = () => setSheet(undefined);
  const { errors } = useFormState({ control: form.control, name: 'lines' });
  // Fetched ahead, so that the picker opens full.
  useProductsForSale();
  return (
    <Section title={t('products')}>
      {lines.priced.map((line, index) => {
        const problems = errors.lines?.[index];
        return (
          <UnitsRow
            key={identityOf(line)}
            line={line}
            detail={money(line.totalMinor)}
            note={line.unitDiscountMinor > 0 ? t('offEach', { amount: money(line.unitDiscountMinor) }) : undefined}
            qty={line.qty}
            most={limits.lineQuantity}
            removable
            error={
              (problems?.productId ?? problems?.addonOptionIds ?? problems?.qty ?? problems?.unitDiscountMinor)?.message
            }
            onChange={(qty) => lines.setQty(index, qty)}
          />
        );
      })}
      {lines.refusal && <RefusalNotice refusal={lines.refusal} />}
      <FieldError error={errors.lines?.message && (lines.totals ? errors.lines.message : t('addAProduct'))} />
      <Button kind="outline" icon="add" label={t('addProduct')} onPress={() => setSheet('products')} />
      {mayDiscount && lines.totals && (
        <Button kind="outline" icon="pricetag-outline" label={t('discount')} onPress={() => setSheet('discount')} />
      )}
      {lines.totals && <Totals of={lines.totals} lines={lines.priced} />}
      {sheet === 'products' && <ProductPicker lines={lines} onClose={close} />}
      {sheet === 'discount' && <DiscountSheet lines={lines} onClose={close} />}
    </Section>
  );
}
