import {
  limits,
  priceLine,
  Refusal,
  routes,
  totalsOf,
  type PricedLine,
  type Product,
  type WantedLine,
} from '@backoffice/core';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form';
import { Button, LookupSheet, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useList } from '@/hooks/useRead';
import { useScope } from '@/hooks/useScope';
import { useSearch } from '@/hooks/useSearch';
import { attempt } from '../attempt';
import type { SaleForm } from '../sale-form';
import { AddonSheet } from './AddonSheet';
import { RefusalNotice } from './RefusalNotice';
import { Totals } from './Totals';
import { UnitsRow } from './UnitsRow';

const identityOf = ({ productId, addonOptionIds = [] }: WantedLine) => [productId, ...addonOptionIds].join();

export function SaleLines({ form }: { form: SaleForm }) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const search = useSearch();
  const catalog = useList(routes.listProducts, { brandId: useScope().brandId, active: true, q: search.q });
  const [isPicking, setIsPicking] = useState(false);
  const [customised, setCustomised] = useState<Product>();
  const [products, setProducts] = useState<ReadonlyMap<string, Product>>(new Map());
  const [refusal, setRefusal] = useState<Refusal>();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const { errors } = useFormState({ control: form.control, name: 'lines' });

  const price = (wanted: WantedLine[], known: typeof products): PricedLine[] =>
    wanted.flatMap((line) => {
      const product = known.get(identityOf(line));
      return product ? [priceLine(product, line, 'lines')] : [];
    });
  /** Keeps only lines that can be priced, so that drawing them never fails. */
  function setLines(next: WantedLine[], known = products) {
    const totals = attempt(() => totalsOf(price(next, known)));
    if (totals instanceof Refusal) return setRefusal(totals);
    setRefusal(undefined);
    setProducts(known);
    form.setValue('lines', next, { shouldDirty: true });
    form.clearErrors('lines');
  }
  const withQty = (index: number, qty: number) =>
    lines.map((line, place) => (place === index ? { ...line, qty } : line)).filter((line) => line.qty > 0);
  function add(product: Product, addonOptionIds: string[]) {
    const added = { productId: product.id, qty: 1, addonOptionIds };
    const index = lines.findIndex((line) => identityOf(line) === identityOf(added));
    const same = lines[index];
    setLines(
      same ? withQty(index, same.qty + 1) : [...lines, added],
      new Map(products).set(identityOf(added), product),
    );
    setCustomised(undefined);
  }
  function pick(product: Product) {
    setIsPicking(false);
    search.setText('');
    if (product.addonGroups.length > 0) setCustomised(product);
    else add(product, []);
  }

  const priced = price(lines, products);
  return (
    <Section title={t('products')}>
      {priced.map((line, index) => {
        const problems = errors.lines?.[index];
        return (
          <UnitsRow
            key={identityOf(line)}
            line={line}
            figure={money(line.totalMinor)}
            qty={line.qty}
            most={limits.lineQuantity}
            error={(problems?.productId ?? problems?.addonOptionIds ?? problems?.qty)?.message}
            onChange={(qty) => setLines(withQty(index, qty))}
          />
        );
      })}
      {refusal && <RefusalNotice refusal={refusal} />}
      <FieldError error={errors.lines?.message} />
      <Button kind="outline" icon="add" label={t('addProduct')} onPress={() => setIsPicking(true)} />
      {priced.length > 0 && <Totals of={totalsOf(priced)} />}
      {isPicking && (
        <LookupSheet
          title={t('addProduct')}
          search={search}
          list={catalog}
          describe={({ name, priceMinor }) => ({ label: name, detail: money(priceMinor) })}
          onPick={pick}
          onClose={() => setIsPicking(false)}
        />
      )}
      {customised && (
        <AddonSheet
          product={customised}
          onAdd={(optionIds) => add(customised, optionIds)}
          onClose={() => setCustomised(undefined)}
        />
      )}
    </Section>
  );
}
