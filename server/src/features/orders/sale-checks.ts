import { checkAddonChoices, priceLine, Refusal, type NewSale, type Order, type PricedLine } from '@backoffice/core';
import { isAnyOf } from '../../db/filters';
import type { BrandContext } from '../../http/context';
import { checkIds } from '../../http/guard';
import type { MethodFacts, SaleFacts } from './sale-facts';

export interface Sale extends NewSale, Pick<Order, 'channel'> {
  /** What an online customer typed. It is kept for as long as the customer is. */
  contact?: { name: string; phone?: string | null; email?: string | null };
}

/** A sale that syncs late has already happened, so what has changed since does not block it. */
const isLate = (sale: Sale): boolean => sale.createdAt !== undefined;

/** One of the store's methods, or the refusal that says why this id is not. */
export async function findMethod(
  context: BrandContext,
  { storeId, methods }: { storeId: string; methods: MethodFacts[] },
  methodId: string,
  field: string,
): Promise<MethodFacts> {
  const method = methods.find(({ id }) => id === methodId);
  if (method) return method;
  await checkIds(context, 'payment_methods', { [field]: methodId }, storeId);
  throw new Refusal('not_found', { field });
}

function checkEmployee(sale: Sale, employee: SaleFacts['employee']): void {
  const about = { field: 'employeeId' };
  if (!employee) throw new Refusal('not_found', about);
  if (isLate(sale) && employee.hasWorkedHere) return;
  if (!employee.isSeenByCaller) throw new Refusal('store_forbidden', about);
  if (!employee.worksHere) throw new Refusal('wrong_store', about);
  if (!employee.isActive) throw new Refusal('member_not_active', about);
}

/** Checks a sale's customer, employee and payment methods. */
export async function checkSale(context: BrandContext, sale: Sale, facts: SaleFacts): Promise<void> {
  if (sale.customerId && facts.customerName === null) throw new Refusal('not_found', { field: 'customerId' });
  if (sale.employeeId) checkEmployee(sale, facts.employee);
  for (const [index, { methodId }] of (sale.payments ?? []).entries()) {
    const field = `payments.${index}.methodId`;
    const method = await findMethod(context, { storeId: sale.storeId, methods: facts.methods }, methodId, field);
    if (!method.enabled && !isLate(sale)) throw new Refusal('method_disabled', { field });
  }
}

// Another brand's option is unknown, while another product's is a mistake that pricing names.
async function refuseUnknownOptions({ db }: BrandContext, optionIds: string[], field: string): Promise<void> {
  const known = await db.selectFrom('addonOptions').select('id').where(isAnyOf('id', optionIds)).execute();
  if (known.length < new Set(optionIds).size) throw new Refusal('not_found', { field });
}

export async function priceSaleLines(context: BrandContext, sale: Sale, facts: SaleFacts): Promise<PricedLine[]> {
  const lines: PricedLine[] = [];
  for (const [index, wanted] of sale.lines.entries()) {
    const field = `lines.${index}`;
    const product = facts.products.find(({ id }) => id === wanted.productId);
    if (!product) throw new Refusal('not_found', { field: `${field}.productId` });
    const isOnSale = product.active && (product.onlineVisible || sale.channel !== 'online');
    if (!isOnSale && !isLate(sale)) throw new Refusal('product_unavailable', { field: `${field}.productId` });

    const optionIds = wanted.addonOptionIds ?? [];
    const offered = new Set(product.addonGroups.flatMap(({ options }) => options.map(({ id }) => id)));
    if (optionIds.some((id) => !offered.has(id)))
      await refuseUnknownOptions(context, optionIds, `${field}.addonOptionIds`);
    lines.push(priceLine(product, wanted, field));
    if (!isLate(sale)) checkAddonChoices(product, optionIds, field);
  }
  return lines;
}
