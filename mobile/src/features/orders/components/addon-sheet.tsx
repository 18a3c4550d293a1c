import { checkAddonChoices, priceLine, Refusal, type Product } from '@backoffice/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceRow, Sheet, Text } from '@/components/ui';
import { useFormat } from '@/hooks/use-format';
import { attempt } from '../attempt';
import { RefusalNotice } from './refusal-notice';

type Group = Product['addonGroups'][number];

export function AddonSheet({
  product,
  onAdd,
  onClose,
}: {
  product: Product;
  onAdd: (optionIds: string[]) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('orders');
  const { money } = useFormat();
  const [chosen, setChosen] = useState<string[]>([]);
  const [refusal, setRefusal] = useState<Refusal>();

  function toggle(group: Group, optionId: string) {
    const kept =
      group.maxChoices === 1 ? chosen.filter((id) => !group.options.some((option) => option.id === id)) : chosen;
    setChosen(chosen.includes(optionId) ? chosen.filter((id) => id !== optionId) : [...kept, optionId]);
    setRefusal(undefined);
  }
  function add() {
    const line = attempt(() => {
      checkAddonChoices(product, chosen, 'line');
      return priceLine(product, { productId: product.id, qty: 1, addonOptionIds: chosen }, 'line');
    });
    if (line instanceof Refusal) setRefusal(line);
    else onAdd(line.addonOptionIds);
  }
  const options = product.addonGroups.flatMap((group) => group.options).filter(({ id }) => chosen.includes(id));
  const unitPrice = options.reduce((price, option) => price + option.priceDeltaMinor, product.priceMinor);
  const ruleOf = ({ minChoices: min, maxChoices: max }: Group) =>
    t(min === 0 ? 'chooseUpTo' : min === max ? 'chooseExactly' : 'chooseBetween', { min, max });

  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        <>
          {refusal && <RefusalNotice refusal={refusal} />}
          <Button label={`${t('addToSale')} · ${money(unitPrice)}`} onPress={add} />
        </>
      }
    >
      {product.addonGroups.map((group) => (
        <View key={group.id}>
          <Text kind="heading">{group.name}</Text>
          <Text kind="small">{ruleOf(group)}</Text>
          {group.options.map(({ id, name, priceDeltaMinor: delta }) => (
            <ChoiceRow
              key={id}
              label={name}
              detail={delta === 0 ? undefined : `${delta > 0 ? '+' : ''}${money(delta)}`}
              many={group.maxChoices !== 1}
              selected={chosen.includes(id)}
              onPress={() => toggle(group, id)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
