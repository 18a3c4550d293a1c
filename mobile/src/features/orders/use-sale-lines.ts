import { priceLine, Refusal, routes, totalsOf, type PricedLine, type Product, type WantedLine } from '@backoffice/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '@/services/api/client';
import { attempt } from './attempt';
import type { SaleForm } from './sale-form';

export const identityOf = ({ productId, addonOptionIds = [] }: WantedLine) => [productId, ...addonOptionIds].join();

/** By line, so that a line is still priced after its product's add-ons were edited. */
type Products = ReadonlyMap<string, Product>;

const price = (wanted: WantedLine[], products: Products): PricedLine[] =>
  wanted.flatMap((line) => {
    const product = products.get(identityOf(line));
    return product ? [priceLine(product, line, 'lines')] : [];
  });

export type SaleLines = ReturnType<typeof useSaleLines>;

/** The form's lines, priced as the server will price them. */
export function useSaleLines(form: SaleForm) {
  const [products, setProducts] = useState<Products>(new Map());
  const [refusal, setRefusal] = useState<Refusal>();
  const lines = useWatch({ control: form.control, name: 'lines' });

  /** Keeps only lines that can be priced, so that drawing them never fails. */
  function tryLines(next: WantedLine[], known = products): Refusal | undefined {
    const totals = attempt(() => totalsOf(price(next, known)));
    if (totals instanceof Refusal) return totals;
    setRefusal(undefined);
    setProducts(known);
    form.setValue('lines', next, { shouldDirty: true });
    form.clearErrors('lines');
    return undefined;
  }
  const setLines = (next: WantedLine[], known?: Products) => setRefusal(tryLines(next, known));
  const setQty = (index: number, qty: number) =>
    setLines(lines.map((line, place) => (place === index ? { ...line, qty } : line)).filter((line) => line.qty > 0));
  function add(product: Product, addonOptionIds: string[]) {
    const added = { productId: product.id, qty: 1, addonOptionIds };
    const index = lines.findIndex((line) => identityOf(line) === identityOf(added));
    const same = lines[index];
    if (same) setQty(index, same.qty + 1);
    else setLines([...lines, added], new Map(products).set(identityOf(added), product));
  }

  /** Reads the lines' products afresh. If that fails the old total stays, and is refused again. */
  async function reprice() {
    const ids = new Set(lines.map(({ productId }) => productId));
    const fresh = await Promise.all([...ids].map((id) => call(routes.getProduct, { id }))).catch(() => []);
    const renewed = [...products].map(([line, old]) => [line, fresh.find(({ id }) => id === old.id) ?? old] as const);
    const totals = attempt(() => totalsOf(price(lines, new Map(renewed))));
    if (totals instanceof Refusal) setRefusal(totals);
    else setProducts((known) => new Map([...known, ...renewed]));
  }

  const priced = price(lines, products);
  const discount = (offEach: (line: PricedLine) => number) =>
    tryLines(
      priced.map((line) => {
        const { productId, qty, addonOptionIds } = line;
        return { productId, qty, addonOptionIds, unitDiscountMinor: offEach(line) };
      }),
    );
  return { priced, totals: priced.length > 0 ? totalsOf(priced) : undefined, refusal, add, setQty, discount, reprice };
}
