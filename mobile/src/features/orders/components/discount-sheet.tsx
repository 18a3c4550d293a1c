import { field, languageOf, percentageDiscount, problemsIn, type PricedLine } from '@backoffice/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChips, FormChoice, FormNumber } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { identityOf, type SaleLines } from '../use-sale-lines';

const EVERY_LINE = 'all';
const ways = ['percentage', 'amount'] as const;
const discount = z.discriminatedUnion('way', [
  z.object({ line: z.string(), way: z.literal('percentage'), percent: z.number().min(0).max(100) }),
  z.object({ line: z.string(), way: z.literal('amount'), amountMinor: field.amount }),
]);

// Not useSaveForm: it only changes the sale, which is saved later.
export function DiscountSheet({ lines, onClose }: { lines: SaleLines; onClose: () => void }) {
  const { t, i18n } = useTranslation('orders');
  const language = languageOf(i18n.language);
  const form = useForm({
    resolver: zodResolver(discount, { error: problemsIn(language, useFormat()) }),
    defaultValues: { line: EVERY_LINE, way: 'percentage' },
  });
  const [chosenLine, way] = useWatch({ control: form.control, name: ['line', 'way'] });
  const isChosen = (line: PricedLine) => [EVERY_LINE, identityOf(line)].includes(chosenLine);

  function give(offUnitPrice: (unitMinor: number) => number) {
    const refusal = lines.discount((line) =>
      isChosen(line) ? offUnitPrice(line.totalMinor / line.qty + line.unitDiscountMinor) : line.unitDiscountMinor,
    );
    if (!refusal) return onClose();
    form.setError(way === 'amount' ? 'amountMinor' : 'percent', { message: refusal.bodyIn(language).error.message });
  }
  const apply = form.handleSubmit((off) =>
    give((unitMinor) => (off.way === 'amount' ? off.amountMinor : percentageDiscount(unitMinor, off.percent))),
  );
  const lineOptions = lines.priced.map((line) => ({
    value: identityOf(line),
    label: line.name,
    detail: line.addons.map(({ name }) => name).join(', '),
  }));

  return (
    <Sheet
      title={t('discount')}
      onClose={onClose}
      footer={<Button label={t('applyDiscount')} onPress={() => apply()} />}
    >
      {lineOptions.length > 1 && (
        <FormChoice
          form={form}
          name="line"
          label={t('appliesTo')}
          options={[{ value: EVERY_LINE, label: t('everyProduct') }, ...lineOptions]}
        />
      )}
      <FormChips
        form={form}
        name="way"
        label={t('discountBy')}
        options={ways.map((value) => ({ value, label: t(value) }))}
      />
      {way === 'percentage' && <FormNumber form={form} name="percent" kind="percentage" label={t('percentOff')} />}
      {way === 'amount' && (
        <FormNumber form={form} name="amountMinor" kind="money" label={t('amountOff')} hint={t('beforeTax')} />
      )}
      {lines.priced.some((line) => isChosen(line) && line.unitDiscountMinor > 0) && (
        <Button kind="link" label={t('removeDiscount')} onPress={() => give(() => 0)} />
      )}
    </Sheet>
  );
}
